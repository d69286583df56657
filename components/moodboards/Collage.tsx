import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import StatusBadge from '@/components/primitives/StatusBadge';
import { COLLAGE_COLUMN_COUNT } from '@/domain/moodboards/limits';
import { packCollage, type CellArea } from '@/domain/moodboards/packCollage';
import type { CollageItem } from '@/domain/records/moodboard';
import { radii, spacing } from '@/theme/tokens';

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

const Collage = ({ items, ItemFrame }: { items: CollageItem[]; ItemFrame: ItemFrameComponent }): ReactNode => {
    const { tiles, rowCount } = packCollage(items);
    return (
        <View style={styles.bleed}>
            <View style={{ aspectRatio: COLLAGE_COLUMN_COUNT / rowCount }}>
                {tiles.map(({ item, area }) => (
                    <ItemFrame key={item.id} item={item} style={[styles.tile, getPosition(area, rowCount)]}>
                        <ItemPicture
                            item={item}
                            variant={item.columnSpan * item.rowSpan > 1 ? 'preview' : 'thumbnail'}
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
    picture: { flex: 1, margin: HALF_GAP },
    label: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
    badge: { maxWidth: '100%' },
});
