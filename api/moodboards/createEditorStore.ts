import { debounce, isEqual } from 'es-toolkit';

import { createHistory, recordEdit, redoEdit, undoEdit, type EditHistory } from '@/domain/editHistory';
import type { MoodboardContent } from '@/domain/records/moodboard';

import type { MoodboardDraft } from './draftFiles';

export const AUTOSAVE_DELAY_MS = 700;

/** `conflict`: the server has a revision that the unsaved changes were not made on. Saving waits for the user. */
export type SaveStatus = 'saved' | 'saving' | 'failed' | 'conflict';
type EditorState = { history: EditHistory<MoodboardContent>; status: SaveStatus };
export type ServerVersion = { revision: number; content: MoodboardContent };
export type ContentEdit = (content: MoodboardContent) => MoodboardContent;

export type EditorPersistence = {
    /** Settles only when the server answers, however long the device is offline. */
    saveVersion(version: ServerVersion): Promise<void>;
    writeDraft(draft: MoodboardDraft): void;
    removeDraft(): void;
};

export type EditorStore = {
    getState(): EditorState;
    subscribe(listener: () => void): () => void;
    applyEdit(edit: ContentEdit, mergeKey?: string): void;
    undo(): void;
    redo(): void;
    /** Saves without the autosave delay. Also retries a failed save. */
    saveNow(): Promise<void>;
    receiveServerVersion(version: ServerVersion): void;
    /** Ends a conflict. The version that is not kept becomes the previous undo step. */
    resolveConflict(keptVersion: 'local' | 'server'): void;
};

/** Holds a board's content with its undo history, and saves it one revision at a time. */
export const createEditorStore = (
    persistence: EditorPersistence,
    { initialVersion, draft }: { initialVersion: ServerVersion; draft: MoodboardDraft | null },
): EditorStore => {
    const listeners = new Set<() => void>();
    let serverVersion = initialVersion;
    let baseRevision = draft?.baseRevision ?? initialVersion.revision;
    let isRequestPending = false;
    let state: EditorState = {
        history: createHistory((draft ?? initialVersion).content),
        status: draft === null ? 'saved' : 'saving',
    };

    const setState = (changes: Partial<EditorState>): void => {
        state = { ...state, ...changes };
        listeners.forEach((listener) => listener());
    };

    const markSaved = (history: EditHistory<MoodboardContent>): void => {
        setState({ history, status: 'saved' });
        persistence.removeDraft();
    };

    const markUnsaved = (history: EditHistory<MoodboardContent>): void => {
        setState({ history, status: state.status === 'conflict' ? 'conflict' : 'saving' });
        persistence.writeDraft({ baseRevision, content: history.present });
        scheduleSave();
    };

    const reconcileWithServer = (): void => {
        if (isRequestPending || serverVersion.revision <= baseRevision) return;
        const isSameContent = isEqual(serverVersion.content, state.history.present);
        if (state.status !== 'saved' && !isSameContent) return setState({ status: 'conflict' });

        baseRevision = serverVersion.revision;
        // Undoing past another tab's save would revert that save unasked, so the history starts anew.
        markSaved(isSameContent ? state.history : createHistory(serverVersion.content));
    };

    const saveNow = async (): Promise<void> => {
        if (isRequestPending || state.status === 'saved' || state.status === 'conflict') return;
        const content = state.history.present;
        isRequestPending = true;
        setState({ status: 'saving' });
        try {
            await persistence.saveVersion({ revision: baseRevision + 1, content });
            baseRevision += 1;
            if (state.history.present === content) markSaved(state.history);
            else markUnsaved(state.history);
        } catch {
            setState({ status: 'failed' });
        }
        isRequestPending = false;
        reconcileWithServer();
    };
    const scheduleSave = debounce(saveNow, AUTOSAVE_DELAY_MS);

    const applyEdit: EditorStore['applyEdit'] = (edit, mergeKey) => {
        const content = edit(state.history.present);
        if (!isEqual(content, state.history.present)) markUnsaved(recordEdit(state.history, content, mergeKey ?? null));
    };

    // A merged step can equal the one before it, so steps are compared by identity and not by content.
    const stepHistory = (history: EditHistory<MoodboardContent>): void => {
        if (history !== state.history) markUnsaved(history);
    };

    const resolveConflict: EditorStore['resolveConflict'] = (keptVersion) => {
        const { history } = state;
        const serverHistory = recordEdit(history, serverVersion.content, null);
        baseRevision = serverVersion.revision;
        markSaved(serverHistory);
        if (keptVersion === 'local') markUnsaved(recordEdit(serverHistory, history.present, null));
    };

    reconcileWithServer();
    void saveNow();

    return {
        getState: () => state,
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        applyEdit,
        undo: () => stepHistory(undoEdit(state.history)),
        redo: () => stepHistory(redoEdit(state.history)),
        saveNow,
        receiveServerVersion: (version) => {
            if (version.revision <= serverVersion.revision) return;
            serverVersion = version;
            reconcileWithServer();
        },
        resolveConflict,
    };
};
