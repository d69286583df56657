import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, opacities, radii } from '@/theme/tokens';

const PULSE = {
    animationName: { to: { opacity: opacities.disabled } },
    animationDuration: '900ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
} as const;

/** A placeholder for content that is loading. `style` gives it the content's shape. */
const SkeletonBlock = ({ style }: { style: StyleProp<ViewStyle> }): ReactNode => (
    <Animated.View style={[styles.block, !useReducedMotion() && PULSE, style]} />
);

export default SkeletonBlock;

const styles = StyleSheet.create({ block: { backgroundColor: colors.input, borderRadius: radii.card } });
