import { MAX_MARK_COUNT, MAX_MARK_POINT_COUNT } from '../marks/limits';
import { EMPTY_DRAFT } from './draft';
import { createEditorState, reduceEditorState } from './editorState';

const buildDot = (x) => ({ kind: 'brush', width: 10, coordinates: [x, 0] });
const addDot = (x) => ({ type: 'addMark', mark: buildDot(x) });
const runActions = (actions, marks = []) =>
    actions.reduce(reduceEditorState, createEditorState({ ...EMPTY_DRAFT, marks }));

test('undoes the last mark', () => {
    expect(runActions([addDot(1), addDot(2), { type: 'undo' }]).draft.marks).toEqual([buildDot(1)]);
});

test('redoes an undone mark', () => {
    expect(runActions([addDot(1), { type: 'undo' }, { type: 'redo' }]).draft.marks).toEqual([buildDot(1)]);
});

test('has nothing to redo after a new mark', () => {
    expect(runActions([addDot(1), { type: 'undo' }, addDot(2), { type: 'redo' }]).draft.marks).toEqual([buildDot(2)]);
});

test('undoes a clear in one step', () => {
    const marks = [buildDot(1), buildDot(2)];

    expect(runActions([{ type: 'clearMarks' }, { type: 'undo' }], marks).draft.marks).toEqual(marks);
});

test('keeps the prompt when a mark is undone', () => {
    const actions = [addDot(1), { type: 'changeFields', fields: { prompt: 'A sofa' } }, { type: 'undo' }];

    expect(runActions(actions).draft.prompt).toBe('A sofa');
});

test('adds no undo step for an eraser that has nothing to erase', () => {
    expect(runActions([{ type: 'addMark', mark: { ...buildDot(1), kind: 'eraser' } }]).markHistory.past).toEqual([]);
});

test.each([
    ['too_many_marks', Array(MAX_MARK_COUNT).fill(buildDot(1))],
    ['too_many_mark_points', [{ ...buildDot(1), coordinates: Array(MAX_MARK_POINT_COUNT * 2).fill(1) }]],
])('refuses a mark with %s and keeps the others', (limitErrorCode, marks) => {
    expect(runActions([addDot(2)], marks)).toMatchObject({ limitErrorCode, draft: { marks } });
});
