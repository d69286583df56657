import { useState } from 'react';

import { isEqual } from 'es-toolkit';

import { createHistory, recordEdit, redoEdit, undoEdit, type EditHistory } from '@/domain/editHistory';
import type { SofaDesign } from '@/domain/records/sofaConfig';
import { preserveBackPosition } from '@/domain/sofas/fit/pose';

export type DesignEditor = {
    design: SofaDesign;
    /** The index in `design.modules`. */
    selectedIndex: number | null;
    isChanged: boolean;
    history: EditHistory<SofaDesign>;
    selectModule: (index: number | null) => void;
    /** Records one undo step, and selects the module at `selectedIndex` or none. */
    editDesign: (changes: Partial<SofaDesign>, selectedIndex?: number) => void;
    undo: () => void;
    redo: () => void;
};

/** Follows `savedDesign` until the first edit, so a fresher copy from the server replaces one from the device. */
export const useDesignEditor = (savedDesign: SofaDesign): DesignEditor => {
    const [editedHistory, setEditedHistory] = useState<EditHistory<SofaDesign> | null>(null);
    const [selectedIndex, selectModule] = useState<number | null>(null);
    const history = editedHistory ?? createHistory(savedDesign);
    const design = history.present;

    const changeHistory = (nextHistory: EditHistory<SofaDesign>, nextSelectedIndex: number | null = null): void => {
        setEditedHistory(nextHistory);
        selectModule(nextSelectedIndex);
    };
    const editDesign: DesignEditor['editDesign'] = (changes, nextSelectedIndex) => {
        const nextDesign = preserveBackPosition(design, { ...design, ...changes });
        changeHistory(isEqual(nextDesign, design) ? history : recordEdit(history, nextDesign, null), nextSelectedIndex);
    };

    return {
        design,
        selectedIndex,
        isChanged: !isEqual(design, savedDesign),
        history,
        selectModule,
        editDesign,
        undo: () => changeHistory(undoEdit(history)),
        redo: () => changeHistory(redoEdit(history)),
    };
};
