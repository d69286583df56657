import { applyMark } from '../marks/applyMark';
import { MAX_MARK_COUNT, MAX_MARK_POINT_COUNT } from '../marks/limits';
import { countPoints, type Mark } from '../marks/mark';
import type { DraftContent } from './draft';

const MAX_UNDO_STEP_COUNT = 100;

type LimitErrorCode = 'too_many_marks' | 'too_many_mark_points';

export type EditorState = {
    draft: DraftContent;
    undoStack: Mark[][];
    redoStack: Mark[][];
    /** Why the last mark was refused. The next action clears it. */
    limitErrorCode: LimitErrorCode | null;
};

export type DraftFields = Partial<Omit<DraftContent, 'marks'>>;

export type EditorAction =
    | { type: 'addMark'; mark: Mark }
    | { type: 'clearMarks' | 'undo' | 'redo' }
    | { type: 'changeFields'; fields: DraftFields }
    | { type: 'replaceDraft'; draft: DraftContent };

export const createEditorState = (draft: DraftContent): EditorState => ({
    draft,
    undoStack: [],
    redoStack: [],
    limitErrorCode: null,
});

const findExceededLimit = (marks: Mark[]): LimitErrorCode | null => {
    if (marks.length > MAX_MARK_COUNT) return 'too_many_marks';
    return countPoints(marks) > MAX_MARK_POINT_COUNT ? 'too_many_mark_points' : null;
};

const changeMarks = (state: EditorState, marks: Mark[]): EditorState => {
    const { draft, undoStack } = state;
    const limitErrorCode = findExceededLimit(marks);
    const isUnchanged = marks.length === draft.marks.length && marks.at(-1) === draft.marks.at(-1);
    if (limitErrorCode !== null || isUnchanged) return { ...state, limitErrorCode };

    const nextUndoStack = [...undoStack, draft.marks].slice(-MAX_UNDO_STEP_COUNT);
    return { draft: { ...draft, marks }, undoStack: nextUndoStack, redoStack: [], limitErrorCode };
};

/** Moves one step through the history: the top of `source` becomes current, and the current marks go on `target`. */
const stepHistory = (
    state: EditorState,
    source: 'undoStack' | 'redoStack',
    target: 'undoStack' | 'redoStack',
): EditorState => {
    const marks = state[source].at(-1);
    if (marks === undefined) return state;
    return {
        ...state,
        draft: { ...state.draft, marks },
        [source]: state[source].slice(0, -1),
        [target]: [...state[target], state.draft.marks],
        limitErrorCode: null,
    };
};

export const reduceEditorState = (state: EditorState, action: EditorAction): EditorState => {
    switch (action.type) {
        case 'addMark':
            return changeMarks(state, applyMark(state.draft.marks, action.mark));
        case 'clearMarks':
            return changeMarks(state, []);
        case 'undo':
            return stepHistory(state, 'undoStack', 'redoStack');
        case 'redo':
            return stepHistory(state, 'redoStack', 'undoStack');
        case 'changeFields':
            return { ...state, draft: { ...state.draft, ...action.fields }, limitErrorCode: null };
        case 'replaceDraft':
            return action.draft === state.draft ? state : createEditorState(action.draft);
    }
};
