import { useState } from 'react';

import { randomUUID } from 'expo-crypto';

import { importMoodboardItem, type ItemSource } from '@/api/moodboards/importMoodboardItem';
import { useServices } from '@/context/services';
import { assertItemCapacity } from '@/domain/moodboards/itemEdits';
import type { Moodboard } from '@/domain/records/moodboard';

import type { EditorStore } from '../queries/useMoodboardEditorStore';
import { useOnlineMutation, type Mutation } from './useOnlineMutation';

/** A source that failed keeps its item id, so that its retry stores no second copy of the image. */
export const useImportMoodboardItem = (moodboard: Moodboard, store: EditorStore): Mutation<ItemSource> => {
    const services = useServices();
    const [unconfirmedIds] = useState(() => new WeakMap<ItemSource, string>());

    return useOnlineMutation(async (source: ItemSource) => {
        assertItemCapacity(store.getState().history.present, 1);
        const id = unconfirmedIds.get(source) ?? randomUUID();
        unconfirmedIds.set(source, id);
        store.applyEdit(await importMoodboardItem(services, moodboard, { id, source }));
        unconfirmedIds.delete(source);
    });
};
