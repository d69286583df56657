import { MAX_PROMPT_LENGTH } from '../limits';
import { canTogglePreset, togglePreset } from './presets';

const PRESET = { label: 'Daylight', text: 'Bright daylight.' };

test.each([
    ['', 'Bright daylight.'],
    ['A linen sofa', 'A linen sofa. Bright daylight.'],
    ['A linen sofa! ', 'A linen sofa! Bright daylight.'],
])('appends the preset to "%s" as a sentence', (prompt, expectedPrompt) => {
    expect(togglePreset(prompt, PRESET)).toBe(expectedPrompt);
});

test('removes the preset and keeps the text around it', () => {
    expect(togglePreset('A sofa. Bright daylight. No rug.', PRESET)).toBe('A sofa. No rug.');
});

test('refuses a preset that would exceed the prompt limit', () => {
    expect(canTogglePreset('a'.repeat(MAX_PROMPT_LENGTH - 5), PRESET)).toBe(false);
});
