import { useCallback, useEffect, useMemo, useReducer, type Dispatch } from 'react';
import { AppState } from 'react-native';

import { debounce } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';

import type { DraftContent } from '@/domain/studio/draft';
import { createEditorState, reduceEditorState, type EditorAction, type EditorState } from '@/domain/studio/editorState';
import { showErrorToast } from '@/util/toasts';

import { useDraftStore } from './useDraftStore';

const AUTOSAVE_DELAY_MS = 300;

export type DraftEditor = EditorState & { dispatch: Dispatch<EditorAction> };

/**
 * Edits the draft that `useDraftQuery` has loaded for `assetId`. It saves shortly after each change, and at once when
 * the screen or the app leaves the foreground.
 */
export const useDraftEditor = (assetId: string): DraftEditor => {
    const store = useDraftStore();
    const [state, dispatch] = useReducer(reduceEditorState, store.getLoadedDraft(assetId), createEditorState);
    const scheduleSave = useMemo(
        () =>
            debounce((draft: DraftContent) => store.saveDraft(assetId, draft).catch(showErrorToast), AUTOSAVE_DELAY_MS),
        [store, assetId],
    );

    useEffect(() => {
        if (state.draft !== store.getLoadedDraft(assetId)) scheduleSave(state.draft);
    }, [state.draft, store, assetId, scheduleSave]);

    useFocusEffect(
        useCallback(() => {
            // A screen above this one may have replaced the draft.
            dispatch({ type: 'replaceDraft', draft: store.getLoadedDraft(assetId) });
            const subscription = AppState.addEventListener('change', () => scheduleSave.flush());
            return () => {
                subscription.remove();
                scheduleSave.flush();
            };
        }, [store, assetId, scheduleSave]),
    );

    return { ...state, dispatch };
};
