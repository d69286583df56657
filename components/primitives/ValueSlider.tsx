import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent, type StyleProp, type ViewStyle } from 'react-native';

import { clamp } from 'es-toolkit';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

const THUMB_SIZE = 22;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ValueSliderProps = {
    /** The accessible name. */
    label: string;
    value: number;
    min: number;
    max: number;
    step?: number;
    /** A vertical slider has `max` at its top. */
    isVertical?: boolean;
    onChange: (value: number) => void;
    /** Called with true when a drag starts, and with false when it ends. */
    onDragChange?: (isDragging: boolean) => void;
    /** Gives the slider its length. */
    style?: StyleProp<ViewStyle>;
};

const ValueSlider = ({
    label,
    value,
    min,
    max,
    step = 1,
    isVertical = false,
    onChange,
    onDragChange,
    style,
}: ValueSliderProps): ReactNode => {
    const [size, measureSize] = useMeasuredSize();
    const travel = Math.max(1, (isVertical ? size.height : size.width) - THUMB_SIZE);
    const thumbOffset = ((value - min) / (max - min)) * travel;

    const changeValue = (unroundedValue: number): void => {
        const nextValue = clamp(min + Math.round((unroundedValue - min) / step) * step, min, max);
        if (nextValue !== value) onChange(nextValue);
    };
    const moveThumb = ({ x, y }: { x: number; y: number }): void => {
        const offset = (isVertical ? size.height - y : x) - THUMB_SIZE / 2;
        changeValue(min + (offset / travel) * (max - min));
    };
    const stepValue = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void =>
        changeValue(value + (actionName === 'increment' ? step : -step));

    const drag = Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onBegin((event) => {
            onDragChange?.(true);
            moveThumb(event);
        })
        .onUpdate(moveThumb)
        .onFinalize(() => onDragChange?.(false));

    return (
        <GestureDetector gesture={drag}>
            <View
                accessible
                accessibilityRole="adjustable"
                aria-label={label}
                aria-valuemin={min}
                aria-valuemax={max}
                aria-valuenow={value}
                // Without a text, VoiceOver speaks the value as a percentage.
                aria-valuetext={String(value)}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={stepValue}
                onLayout={measureSize}
                style={[isVertical ? styles.vertical : styles.horizontal, style]}
            >
                <View style={[styles.track, isVertical ? styles.verticalTrack : styles.horizontalTrack]} />
                <View style={[styles.thumb, isVertical ? { bottom: thumbOffset } : { left: thumbOffset }]} />
            </View>
        </GestureDetector>
    );
};

export default ValueSlider;

const styles = StyleSheet.create({
    horizontal: { height: sizes.touchTarget, justifyContent: 'center' },
    vertical: { width: sizes.touchTarget, alignItems: 'center' },
    track: { borderRadius: radii.pill, backgroundColor: colors.border },
    horizontalTrack: { height: spacing.xs, marginHorizontal: THUMB_SIZE / 2 },
    verticalTrack: { flex: 1, width: spacing.xs, marginVertical: THUMB_SIZE / 2 },
    thumb: {
        position: 'absolute',
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.pill,
        backgroundColor: colors.text,
    },
});
