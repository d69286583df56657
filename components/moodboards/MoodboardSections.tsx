import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupItems } from '@/domain/moodboards/items';
import type { MoodboardItem } from '@/domain/records/moodboard';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MAX_FONT_SCALE, spacing } from '@/theme/tokens';

import Collage from './Collage';
import type { ItemFrameComponent } from './itemFrame';
import ItemSection from './ItemSection';

const MIN_SIDE_BY_SIDE_WIDTH = 860;
export const COLLAGE_WIDTH_FRACTION = 0.58;
const MIN_COLOR_WIDTH = 80;
const MIN_PRODUCT_WIDTH = 140;
const MAX_COLOR_COLUMN_COUNT = 6;

type MoodboardSectionsProps = PropsWithChildren<{
    items: MoodboardItem[];
    /** The width that the board is given. */
    width: number;
    ItemFrame: ItemFrameComponent;
    /** Shows each tile at its own span, and the free cells. Otherwise tiles extend over the free cells. */
    hasExactSpans?: boolean;
}>;

/** A board as every device and the editor show it: the collage, then colors, products and `children`. */
const MoodboardSections = ({
    items,
    width,
    ItemFrame,
    hasExactSpans = false,
    children,
}: MoodboardSectionsProps): ReactNode => {
    const { collageItems, colorItems, productItems } = groupItems(items);
    const cellScale = useWindowLayout().hasLargeText ? MAX_FONT_SCALE : 1;
    const hasCollage = collageItems.length > 0;
    const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH && hasCollage;
    const collageWidth = width * COLLAGE_WIDTH_FRACTION;
    const columnWidth = isSideBySide ? width - collageWidth - spacing.xl : Math.min(width, MIN_SIDE_BY_SIDE_WIDTH);
    const countColumns = (minCellWidth: number): number =>
        Math.max(2, Math.floor(columnWidth / (minCellWidth * cellScale)));

    return (
        <View style={isSideBySide ? styles.row : [styles.column, { width: columnWidth }]}>
            {hasCollage && (
                <View style={isSideBySide && { width: collageWidth }}>
                    <Collage items={collageItems} ItemFrame={ItemFrame} hasExactSpans={hasExactSpans} />
                </View>
            )}
            <View style={[styles.column, { width: columnWidth }]}>
                <ItemSection
                    title="Colors"
                    items={colorItems}
                    columnCount={Math.min(MAX_COLOR_COLUMN_COUNT, countColumns(MIN_COLOR_WIDTH))}
                    ItemFrame={ItemFrame}
                />
                <ItemSection
                    title="Products"
                    items={productItems}
                    columnCount={countColumns(MIN_PRODUCT_WIDTH)}
                    ItemFrame={ItemFrame}
                />
                {children}
            </View>
        </View>
    );
};

export default MoodboardSections;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', alignSelf: 'center', gap: spacing.xl },
    column: { alignSelf: 'flex-start', marginHorizontal: 'auto', gap: spacing.lg },
});
