import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Palette from 'lucide-react-native/icons/palette';

import StoredImageView from '@/components/media/StoredImageView';
import AppText from '@/components/primitives/AppText';
import ProgressBar from '@/components/primitives/ProgressBar';
import type { KeptItemSummary } from '@/domain/keptItems';
import { useKeepState } from '@/hooks/queries/useKeepState';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { describeKeepState, KEPT_ITEM_TYPE_NAMES } from './keepText';

const COVER_SIZE = 68;
const TYPE_ICONS = { projects: LayoutGrid, moodboards: Palette };
const STATUS_COLORS = {
    notKept: 'textSecondary',
    downloading: 'link',
    paused: 'warning',
    failed: 'danger',
    kept: 'success',
} as const;

/** An item's cover, name and download state. */
const KeptItemDetails = ({ item }: { item: KeptItemSummary }): ReactNode => {
    const state = useKeepState(item);
    const TypeIcon = TYPE_ICONS[item.collectionName];

    return (
        <View style={styles.row}>
            <View style={styles.cover}>
                {item.cover ? (
                    <StoredImageView image={item.cover} style={StyleSheet.absoluteFill} />
                ) : (
                    <TypeIcon size={sizes.iconLarge} color={colors.textSecondary} />
                )}
            </View>
            <View style={styles.text}>
                <AppText variant="bodyStrong" numberOfLines={1}>
                    {item.name}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                    {KEPT_ITEM_TYPE_NAMES[item.collectionName]}
                </AppText>
                <AppText variant="caption" color={STATUS_COLORS[state.status]} isTabular>
                    {describeKeepState(state)}
                </AppText>
                {state.status === 'downloading' && <ProgressBar label="Download progress" fraction={state.fraction} />}
            </View>
        </View>
    );
};

export default KeptItemDetails;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
    cover: {
        width: COVER_SIZE,
        height: COVER_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
        backgroundColor: colors.control,
        overflow: 'hidden',
    },
    text: { flex: 1, gap: spacing.xs / 2 },
});
