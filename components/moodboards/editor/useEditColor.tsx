import { randomUUID } from 'expo-crypto';

import { useOpenSheet } from '@/context/sheets';
import type { ColorFormValues } from '@/domain/forms/moodboardForms';
import { addItem, replaceItem } from '@/domain/moodboards/itemEdits';
import { groupItems } from '@/domain/moodboards/items';
import type { ColorItem } from '@/domain/records/moodboard';
import ColorFormSheet from '@/sheets/ColorFormSheet';

import { useEditor } from './editorContext';

/** Returns the function that asks for a color, and changes `colorItem` to it or adds it as a new item. */
export const useEditColor = (): ((colorItem?: ColorItem) => Promise<void>) => {
    const { content, applyEdit } = useEditor();
    const openSheet = useOpenSheet();

    return async (colorItem) => {
        const { collageItems } = groupItems(content.items);
        const values = await openSheet<ColorFormValues>((close) => (
            <ColorFormSheet colorItem={colorItem} collageItems={collageItems} onClose={close} />
        ));
        if (values === undefined) return;
        const item: ColorItem = {
            id: colorItem?.id ?? randomUUID(),
            type: 'color',
            ref: values.code,
            label: values.label,
        };
        applyEdit((current) => (colorItem ? replaceItem(current, item) : addItem(current, item)));
    };
};
