import { useState } from 'react';

import type { ItemSource } from '@/api/moodboards/importMoodboardItem';
import type { Moodboard } from '@/domain/records/moodboard';

import type { EditorStore } from '../queries/useMoodboardEditorStore';
import { useImportMoodboardItem } from './useImportMoodboardItem';

export type { ItemSource };

export type ImportFailure = { source: ItemSource; error: unknown };

export type ItemImport = {
    pendingCount: number;
    failures: ImportFailure[];
    /** Imports in order. A failure is added to `failures` and does not stop the others. */
    importItems: (sources: ItemSource[]) => Promise<void>;
    dismissFailure: (failure: ImportFailure) => void;
};

export const useImportMoodboardItems = (moodboard: Moodboard, store: EditorStore): ItemImport => {
    const [pendingCount, setPendingCount] = useState(0);
    const [failures, setFailures] = useState<ImportFailure[]>([]);
    const importItem = useImportMoodboardItem(moodboard, store);

    const importItems = async (sources: ItemSource[]): Promise<void> => {
        setPendingCount((count) => count + sources.length);
        for (const source of sources) {
            await importItem
                .mutateAsync(source)
                .catch((error: unknown) => setFailures((earlierFailures) => [...earlierFailures, { source, error }]));
            setPendingCount((count) => count - 1);
        }
    };
    const dismissFailure = (failure: ImportFailure): void =>
        setFailures((allFailures) => allFailures.filter((otherFailure) => otherFailure !== failure));

    return { pendingCount, failures, importItems, dismissFailure };
};
