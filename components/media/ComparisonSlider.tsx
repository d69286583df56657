import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { clamp } from 'es-toolkit';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import StatusBadge from '@/components/primitives/StatusBadge';
import { fitSize } from '@/domain/fitSize';
import type { StoredImage } from '@/domain/records/storedImage';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { announce } from '@/util/announce';

import StoredImageView from './StoredImageView';

const ACCESSIBILITY_STEP = 0.25;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ComparisonSliderProps = { before: StoredImage; after: StoredImage; beforeLabel?: string; afterLabel?: string };

/**
 * Fills its parent with the largest frame of `after`'s aspect ratio. `before` is cropped around its center, as the
 * Studio crops a source, so the two images line up.
 */
const ComparisonSlider = ({
    before,
    after,
    beforeLabel = 'Before',
    afterLabel = 'After',
}: ComparisonSliderProps): ReactNode => {
    const [bounds, measureBounds] = useMeasuredSize();
    const frameSize = fitSize(after, bounds);
    const { width } = frameSize;
    const position = useSharedValue(0.5);

    const drag = Gesture.Pan()
        .activeOffsetX([-spacing.xs, spacing.xs])
        .onUpdate(({ x }) => position.set(Math.min(1, Math.max(0, x / width))));
    const clipStyle = useAnimatedStyle(() => ({ width: position.get() * width }));
    const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() * width }] }));

    const stepPosition = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void => {
        const step = actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
        const nextPosition = clamp(position.get() + step, 0, 1);
        position.set(nextPosition);
        announce(`${Math.round(nextPosition * 100)}% ${beforeLabel}`);
    };

    return (
        <View onLayout={measureBounds} style={styles.bounds}>
            <GestureDetector gesture={drag} touchAction="pan-y">
                <View
                    accessible
                    accessibilityRole="adjustable"
                    aria-label={`Compare ${beforeLabel} and ${afterLabel}`}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={stepPosition}
                    style={[styles.frame, frameSize]}
                >
                    <StoredImageView image={after} variant="preview" label={afterLabel} style={frameSize} />
                    <StatusBadge label={afterLabel} tone="overlay" style={styles.afterLabel} />
                    <Animated.View style={[styles.clip, clipStyle]}>
                        <View style={frameSize}>
                            <StoredImageView image={before} variant="preview" label={beforeLabel} style={frameSize} />
                            <StatusBadge label={beforeLabel} tone="overlay" style={styles.beforeLabel} />
                        </View>
                    </Animated.View>
                    <Animated.View style={[styles.divider, dividerStyle]}>
                        <View style={styles.handle}>
                            <ChevronsLeftRight size={sizes.icon} color={colors.textInverse} />
                        </View>
                    </Animated.View>
                </View>
            </GestureDetector>
        </View>
    );
};

export default ComparisonSlider;

const styles = StyleSheet.create({
    bounds: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    frame: { position: 'absolute', borderRadius: radii.control, overflow: 'hidden' },
    clip: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
    beforeLabel: { position: 'absolute', top: spacing.sm, left: spacing.sm },
    afterLabel: { position: 'absolute', top: spacing.sm, right: spacing.sm },
    divider: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: -1,
        width: 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.text,
    },
    handle: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.text,
    },
});
