import { createHistory, recordEdit, redoEdit, undoEdit, type EditHistory } from '../editHistory';
import { applyMark } from '../marks/applyMark';
import { MAX_MARK_COUNT, MAX_MARK_POINT_COUNT } from '../marks/limits';
import { countPoints, type Mark } from '../marks/mark';
import type { DraftContent } from './draft';

type LimitErrorCode = 'too_many_marks' | 'too_many_mark_points';

export type EditorState = {
    draft: DraftContent;
    /** Its `present` is always `draft.marks`. */
    markHistory: EditHistory<Mark[]>;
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
    markHistory: createHistory(draft.marks),
    limitErrorCode: null,
});

const findExceededLimit = (marks: Mark[]): LimitErrorCode | null => {
    if (marks.length > MAX_MARK_COUNT) return 'too_many_marks';
    return countPoints(marks) > MAX_MARK_POINT_COUNT ? 'too_many_mark_points' : null;
};

const applyHistory = (state: EditorState, markHistory: EditHistory<Mark[]>): EditorState =>
    markHistory === state.markHistory
        ? state
        : { draft: { ...state.draft, marks: markHistory.present }, markHistory, limitErrorCode: null };

const changeMarks = (state: EditorState, marks: Mark[]): EditorState => {
    const { draft, markHistory } = state;
    const limitErrorCode = findExceededLimit(marks);
    const isUnchanged = marks.length === draft.marks.length && marks.at(-1) === draft.marks.at(-1);
    if (limitErrorCode !== null || isUnchanged) return { ...state, limitErrorCode };

    return applyHistory(state, recordEdit(markHistory, marks, null));
};

export const reduceEditorState = (state: EditorState, action: EditorAction): EditorState => {
    switch (action.type) {
        case 'addMark':
            return changeMarks(state, applyMark(state.draft.marks, action.mark));
        case 'clearMarks':
            return changeMarks(state, []);
        case 'undo':
            return applyHistory(state, undoEdit(state.markHistory));
        case 'redo':
            return applyHistory(state, redoEdit(state.markHistory));
        case 'changeFields':
            return { ...state, draft: { ...state.draft, ...action.fields }, limitErrorCode: null };
        case 'replaceDraft':
            return action.draft === state.draft ? state : createEditorState(action.draft);
    }
};
