import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import { getItemName } from '@/domain/moodboards/items';
import type { ColorItem, ProductItem } from '@/domain/records/moodboard';
import { radii, spacing } from '@/theme/tokens';

import type { ItemFrameComponent } from './itemFrame';
import ItemPicture from './ItemPicture';

type ItemSectionProps = {
    title: string;
    items: (ColorItem | ProductItem)[];
    columnCount: number;
    ItemFrame: ItemFrameComponent;
};

/** A titled grid of colors or products, with each name below its picture. Renders nothing without items. */
const ItemSection = ({ title, items, columnCount, ItemFrame }: ItemSectionProps): ReactNode =>
    items.length > 0 && (
        <View style={styles.section}>
            <AppText variant="heading">{title}</AppText>
            <View style={styles.grid}>
                {items.map((item) => (
                    <ItemFrame key={item.id} item={item} style={{ width: `${100 / columnCount}%` }}>
                        <View style={styles.cell}>
                            <ItemPicture item={item} style={styles[item.type]} />
                            <AppText variant="label" numberOfLines={2}>
                                {getItemName(item)}
                            </AppText>
                            {item.type === 'color' && getItemName(item) !== item.ref && (
                                <AppText variant="caption" color="textSecondary" isTabular>
                                    {item.ref}
                                </AppText>
                            )}
                        </View>
                    </ItemFrame>
                ))}
            </View>
        </View>
    );

export default ItemSection;

const styles = StyleSheet.create({
    section: { gap: spacing.sm },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs, rowGap: spacing.xs },
    cell: { padding: spacing.xs },
    color: { aspectRatio: 1.5, borderRadius: radii.control, marginBottom: spacing.xs },
    product: { aspectRatio: 1, borderRadius: radii.card, marginBottom: spacing.xs },
});
