import { MAX_PROMPT_LENGTH } from '../limits';
import { EMPTY_DRAFT, findPromptError, isRestUnchanged } from './draft';

const buildDraft = (kinds, keepRestChoice = null) => ({
    ...EMPTY_DRAFT,
    keepRestChoice,
    marks: kinds.map((kind) => ({ kind, width: 10, coordinates: [0, 0, 50, 50] })),
});

test.each([
    [true, ['brush']],
    [true, ['brush', 'eraser']],
    [false, ['brush', 'arrow']],
    [false, ['arrow']],
    [false, []],
])('defaults "Keep the rest unchanged" to %s for the marks %j', (expected, kinds) => {
    expect(isRestUnchanged(buildDraft(kinds))).toBe(expected);
});

test.each([
    [true, ['brush', 'arrow']],
    [false, ['brush']],
])("follows the user's choice of %s for the marks %j", (choice, kinds) => {
    expect(isRestUnchanged(buildDraft(kinds, choice))).toBe(choice);
});

test('ignores the choice when there is no brush mark', () => {
    expect(isRestUnchanged(buildDraft(['arrow'], true))).toBe(false);
});

test.each([
    ['blank', ' \n', 'Describe what should change.'],
    ['at the limit', 'a'.repeat(MAX_PROMPT_LENGTH), undefined],
    ['over the limit', 'a'.repeat(MAX_PROMPT_LENGTH + 1), 'Use 1,000 characters or fewer.'],
])('checks a prompt that is %s', (_description, prompt, expectedError) => {
    expect(findPromptError(prompt)).toBe(expectedError);
});
