import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { compact, uniq } from 'es-toolkit';
import Palette from 'lucide-react-native/icons/palette';

import { groupItems } from '@/domain/moodboards/items';
import type { MoodboardItem } from '@/domain/records/moodboard';
import { colors, spacing } from '@/theme/tokens';

import ItemPicture from './ItemPicture';

const GAP = spacing.xs / 2;

/** The first two tiles of the collage and the first product, or the next items where the board lacks those. */
const pickCoverItems = (items: MoodboardItem[]): MoodboardItem[] => {
    const { collageItems, productItems, colorItems } = groupItems(items);
    const candidates = [...collageItems.slice(0, 2), productItems[0], ...collageItems, ...productItems, ...colorItems];
    return uniq(compact(candidates)).slice(0, 3);
};

const MoodboardCover = ({ items }: { items: MoodboardItem[] }): ReactNode => {
    const [mainItem, ...sideItems] = pickCoverItems(items);
    if (mainItem === undefined) {
        return (
            <View style={[styles.cover, styles.empty]}>
                <Palette size={spacing.xxl} color={colors.textSecondary} />
            </View>
        );
    }
    return (
        <View style={styles.cover}>
            <ItemPicture item={mainItem} style={styles.main} />
            {sideItems.length > 0 && (
                <View style={styles.side}>
                    {sideItems.map((item) => (
                        <ItemPicture key={item.id} item={item} style={styles.sideItem} />
                    ))}
                </View>
            )}
        </View>
    );
};

export default MoodboardCover;

const styles = StyleSheet.create({
    cover: { aspectRatio: 1.85, flexDirection: 'row', gap: GAP },
    empty: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.input },
    main: { flex: 2 },
    side: { flex: 1, gap: GAP },
    sideItem: { flex: 1 },
});
