import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, MOTION_DURATION_MS, radii, spacing } from '@/theme/tokens';

type ProgressBarProps = { label: string; fraction: number };

const ProgressBar = ({ label, fraction }: ProgressBarProps): ReactNode => {
    const percent = Math.round(fraction * 100);
    const fillStyle = useAnimatedStyle(() => ({
        width: withTiming(`${percent}%` as const, { duration: MOTION_DURATION_MS }),
    }));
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
            <Animated.View style={[styles.fill, fillStyle]} />
        </View>
    );
};

export default ProgressBar;

const styles = StyleSheet.create({
    track: { height: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.control, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.focus },
});
