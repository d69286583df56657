import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';

import { colors, MOTION_DURATION_MS, opacities, radii, spacing } from '@/theme/tokens';

const SWEEP = {
    animationName: { from: { transform: [{ translateX: '-100%' }] }, to: { transform: [{ translateX: '300%' }] } },
    animationDuration: '1400ms',
    animationTimingFunction: 'ease-in-out',
    animationIterationCount: 'infinite',
} as const;

/** A `fraction` of null makes the bar indeterminate. */
type ProgressBarProps = { label: string; fraction: number | null };

const ProgressBar = ({ label, fraction }: ProgressBarProps): ReactNode => {
    const percent = fraction === null ? undefined : Math.round(fraction * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            {percent === undefined ? <IndeterminateFill /> : <DeterminateFill percent={percent} />}
        </View>
    );
};

const DeterminateFill = ({ percent }: { percent: number }): ReactNode => {
    const fillStyle = useAnimatedStyle(() => ({
        width: withTiming(`${percent}%` as const, { duration: MOTION_DURATION_MS }),
    }));
    return <Animated.View style={[styles.fill, fillStyle]} />;
};

const IndeterminateFill = (): ReactNode => (
    <Animated.View style={[styles.fill, useReducedMotion() ? styles.dimmed : [styles.segment, SWEEP]]} />
);

export default ProgressBar;

const styles = StyleSheet.create({
    track: { height: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.control, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.focus },
    segment: { width: '33%' },
    dimmed: { opacity: opacities.disabled },
});
