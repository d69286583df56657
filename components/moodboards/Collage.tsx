import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { range } from 'es-toolkit';

import StatusBadge from '@/components/primitives/StatusBadge';
import { COLLAGE_COLUMN_COUNT } from '@/domain/moodboards/limits';
import { fillGaps, packCollage, type CellArea } from '@/domain/moodboards/packCollage';
import type { CollageItem } from '@/domain/records/moodboard';
import { colors, radii, spacing } from '@/theme/tokens';

import type { ItemFrameComponent } from './itemFrame';
import ItemPicture from './ItemPicture';

const HALF_GAP = spacing.xs / 2;

const getPosition = ({ column, row, columnSpan, rowSpan }: CellArea, rowCount: number): ViewStyle => ({
    left: `${(100 * column) / COLLAGE_COLUMN_COUNT}%`,
    width: `${(100 * columnSpan) / COLLAGE_COLUMN_COUNT}%`,
    top: `${(100 * row) / rowCount}%`,
    height: `${(100 * rowSpan) / rowCount}%`,
});

/** Rounds the corners that a tile shares with the whole collage. */
const getCornerRadii = ({ column, row, columnSpan, rowSpan }: CellArea, rowCount: number): ViewStyle => {
    const [isLeft, isRight] = [column === 0, column + columnSpan === COLLAGE_COLUMN_COUNT];
    const [isTop, isBottom] = [row === 0, row + rowSpan === rowCount];
    return {
        borderTopLeftRadius: isTop && isLeft ? radii.card : 0,
        borderTopRightRadius: isTop && isRight ? radii.card : 0,
        borderBottomLeftRadius: isBottom && isLeft ? radii.card : 0,
        borderBottomRightRadius: isBottom && isRight ? radii.card : 0,
    };
};

const listCells = (rowCount: number): CellArea[] =>
    range(rowCount).flatMap((row) =>
        range(COLLAGE_COLUMN_COUNT).map((column) => ({ column, row, columnSpan: 1, rowSpan: 1 })),
    );

type CollageProps = { items: CollageItem[]; ItemFrame: ItemFrameComponent; hasExactSpans: boolean };

const Collage = ({ items, ItemFrame, hasExactSpans }: CollageProps): ReactNode => {
    const packedCollage = packCollage(items);
    const { tiles, rowCount } = hasExactSpans ? packedCollage : fillGaps(packedCollage);
    return (
        <View style={styles.bleed}>
            <View style={{ aspectRatio: COLLAGE_COLUMN_COUNT / rowCount }}>
                {hasExactSpans &&
                    listCells(rowCount).map((cell) => (
                        <View key={`${cell.column},${cell.row}`} style={[styles.tile, getPosition(cell, rowCount)]}>
                            <View style={styles.cell} />
                        </View>
                    ))}
                {tiles.map(({ item, area }) => (
                    <ItemFrame key={item.id} item={item} style={[styles.tile, getPosition(area, rowCount)]}>
                        <ItemPicture
                            item={item}
                            variant={area.columnSpan * area.rowSpan > 1 ? 'preview' : 'thumbnail'}
                            style={[styles.picture, getCornerRadii(area, rowCount)]}
                        />
                        {item.label.trim() !== '' && (
                            <View style={styles.label}>
                                <StatusBadge label={item.label} tone="overlay" style={styles.badge} />
                            </View>
                        )}
                    </ItemFrame>
                ))}
            </View>
        </View>
    );
};

export default Collage;

const styles = StyleSheet.create({
    bleed: { margin: -HALF_GAP },
    tile: { position: 'absolute' },
    cell: {
        flex: 1,
        margin: spacing.sm,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.border,
        borderRadius: radii.control,
    },
    picture: { flex: 1, margin: HALF_GAP },
    label: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
    badge: { maxWidth: '100%' },
});
