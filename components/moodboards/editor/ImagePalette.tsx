import type { ReactNode } from 'react';

import { randomUUID } from 'expo-crypto';

import { addItem, removeItem } from '@/domain/moodboards/itemEdits';
import { groupItems } from '@/domain/moodboards/items';

import { useEditor } from './editorContext';
import InspectorField from './InspectorField';
import PaletteRow from './PaletteRow';

/** Colors found in an image. Pressing one adds it to the board, or removes it again. */
const ImagePalette = ({ label, codes }: { label: string; codes: string[] }): ReactNode => {
    const { content, applyEdit } = useEditor();
    const { colorItems } = groupItems(content.items);

    const toggleColor = (code: string): void => {
        const colorItem = colorItems.find(({ ref }) => ref === code);
        if (colorItem) applyEdit((current) => removeItem(current, colorItem.id));
        else applyEdit((current) => addItem(current, { id: randomUUID(), type: 'color', ref: code, label: '' }));
    };

    return (
        codes.length > 0 && (
            <InspectorField label={label} hintText="Click to add">
                <PaletteRow codes={codes} checkedCodes={colorItems.map(({ ref }) => ref)} onPick={toggleColor} />
            </InspectorField>
        )
    );
};

export default ImagePalette;
