import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, typography } from '@/theme/tokens';

import SkeletonBlock from './SkeletonBlock';

/** A heading, a line under it and a card of details. */
const TextSkeleton = (): ReactNode => (
    <View style={styles.text}>
        <SkeletonBlock style={styles.heading} />
        <SkeletonBlock style={styles.line} />
        <SkeletonBlock style={styles.card} />
    </View>
);

export default TextSkeleton;

const styles = StyleSheet.create({
    text: { gap: spacing.md },
    heading: { width: '65%', height: typography.heading.lineHeight, borderRadius: radii.control },
    line: { width: '40%', height: typography.caption.lineHeight, borderRadius: radii.control },
    card: { height: 2 * sizes.row, marginTop: spacing.xs },
});
