import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';

import KeptBadge from '@/components/keptItems/KeptBadge';
import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import { groupItems } from '@/domain/moodboards/items';
import type { LiveRecord } from '@/hooks/live/types';
import { colors, radii, spacing } from '@/theme/tokens';
import { formatCount, joinDetails } from '@/util/text';

import ItemPicture from './ItemPicture';
import MoodboardCover from './MoodboardCover';

const MAX_SWATCH_COUNT = 3;
const SWATCH_SIZE = 18;

const MoodboardTile = ({ moodboard }: { moodboard: LiveRecord<'moodboards'> }): ReactNode => {
    const router = useRouter();
    const { id, title, items, slides, isSaving } = moodboard;
    const summary = joinDetails(
        formatCount(items.length, 'item'),
        slides.length > 0 && formatCount(slides.length, 'slide'),
        isSaving && 'Saving…',
    );

    return (
        <PressableSurface
            label={title}
            accessibilityHint={summary}
            onPress={() => router.push(`/moodboards/${id}`)}
            style={styles.tile}
        >
            <MoodboardCover items={items} />
            <View style={styles.badge}>
                <KeptBadge collectionName="moodboards" id={id} />
            </View>
            <View style={styles.caption}>
                <View style={styles.names}>
                    <AppText variant="headline" numberOfLines={1}>
                        {title}
                    </AppText>
                    <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                        {summary}
                    </AppText>
                </View>
                {groupItems(items)
                    .colorItems.slice(0, MAX_SWATCH_COUNT)
                    .map((item) => (
                        <ItemPicture key={item.id} item={item} style={styles.swatch} />
                    ))}
            </View>
        </PressableSurface>
    );
};

export default memo(MoodboardTile);

const styles = StyleSheet.create({
    tile: { borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden' },
    badge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
    caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.md },
    names: { flex: 1, marginRight: spacing.sm },
    swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: radii.pill },
});
