import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import SkeletonBlock from '@/components/primitives/SkeletonBlock';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme/tokens';

const StudioSkeleton = (): ReactNode => (
    <View style={[styles.skeleton, useWindowLayout().isLandscape && styles.row]}>
        <SkeletonBlock style={styles.canvas} />
        <SkeletonBlock style={styles.panel} />
    </View>
);

export default StudioSkeleton;

const styles = StyleSheet.create({
    skeleton: { flex: 1, gap: spacing.lg, padding: spacing.md, paddingTop: spacing.xs },
    row: { flexDirection: 'row' },
    canvas: { flex: 2 },
    panel: { flex: 1 },
});
