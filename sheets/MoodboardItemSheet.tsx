import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { clamp } from 'es-toolkit';

import ItemPicture from '@/components/moodboards/ItemPicture';
import ActionButton from '@/components/primitives/ActionButton';
import type { CloseSheet } from '@/context/sheets';
import { getItemName } from '@/domain/moodboards/items';
import type { CollageItem, ColorItem } from '@/domain/records/moodboard';
import { radii } from '@/theme/tokens';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

const SWATCH_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 0.5;
const MAX_ASPECT_RATIO = 4;

type MoodboardItemSheetProps = {
    item: CollageItem | ColorItem;
    /** Receives the id of the catalog item to open, if the user asked for it. */
    onClose: CloseSheet<string>;
};

const MoodboardItemSheet = ({ item, onClose }: MoodboardItemSheetProps): ReactNode => {
    const isColor = item.type === 'color';
    const catalogItemId = isColor ? null : item.ref;
    const aspectRatio = isColor
        ? SWATCH_ASPECT_RATIO
        : clamp(item.image.width / item.image.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);

    return (
        <SheetLayout title={getItemName(item)} text={isColor && item.label !== '' ? item.ref : undefined}>
            <ItemPicture item={item} variant="preview" style={[styles.picture, { aspectRatio }]} />
            {catalogItemId === null ? (
                <ActionButton label="Close" variant="secondary" isLarge onPress={onClose} />
            ) : (
                <SheetActions
                    confirmLabel="View in catalog"
                    cancelLabel="Close"
                    onConfirm={() => onClose(catalogItemId)}
                    onCancel={onClose}
                />
            )}
        </SheetLayout>
    );
};

export default MoodboardItemSheet;

const styles = StyleSheet.create({ picture: { borderRadius: radii.card } });
