const MAX_UNDO_STEPS = 100;

export type EditHistory<Content> = {
    past: Content[];
    present: Content;
    future: Content[];
    /** The `mergeKey` of the edit that produced `present`. */
    mergeKey: string | null;
};

export const createHistory = <Content>(present: Content): EditHistory<Content> => ({
    past: [],
    present,
    future: [],
    mergeKey: null,
});

/** Consecutive edits with the same `mergeKey`, such as keystrokes in one field, are one undo step. */
export const recordEdit = <Content>(
    history: EditHistory<Content>,
    present: Content,
    mergeKey: string | null,
): EditHistory<Content> => {
    const isMerged = mergeKey !== null && mergeKey === history.mergeKey;
    const past = isMerged ? history.past : [...history.past, history.present].slice(-MAX_UNDO_STEPS);
    return { past, present, future: [], mergeKey };
};

export const undoEdit = <Content>(history: EditHistory<Content>): EditHistory<Content> => {
    const previous = history.past.at(-1);
    if (previous === undefined) return history;
    const future = [history.present, ...history.future];
    return { past: history.past.slice(0, -1), present: previous, future, mergeKey: null };
};

export const redoEdit = <Content>(history: EditHistory<Content>): EditHistory<Content> => {
    const [next, ...future] = history.future;
    if (next === undefined) return history;
    return { past: [...history.past, history.present], present: next, future, mergeKey: null };
};
