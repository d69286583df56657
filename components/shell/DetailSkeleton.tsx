import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import SkeletonBlock from '@/components/primitives/SkeletonBlock';
import TextSkeleton from '@/components/primitives/TextSkeleton';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme/tokens';

/** A picture with its details: below it in portrait, and beside it in landscape, where it has `pictureWidthFraction`. */
const DetailSkeleton = ({ pictureWidthFraction }: { pictureWidthFraction: number }): ReactNode => {
    const { isLandscape, margin } = useWindowLayout();
    return (
        <View style={[styles.page, isLandscape && styles.row, { paddingHorizontal: margin }]}>
            <SkeletonBlock style={isLandscape ? { flex: pictureWidthFraction } : styles.topPicture} />
            <View style={isLandscape && { flex: 1 - pictureWidthFraction }}>
                <TextSkeleton />
            </View>
        </View>
    );
};

export default DetailSkeleton;

const styles = StyleSheet.create({
    page: { flex: 1, gap: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.xl },
    row: { flexDirection: 'row' },
    topPicture: { aspectRatio: 4 / 3 },
});
