import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';

import { Gesture, type PanGesture, type PinchGesture, type TapGesture } from 'react-native-gesture-handler';
import {
    useAnimatedStyle,
    useSharedValue,
    withTiming,
    type AnimatedStyle,
    type SharedValue,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS, spacing } from '@/theme/tokens';

import { applyPan, applyZoom, IDENTITY_ZOOM, type ZoomBounds, type ZoomTransform } from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;

type ZoomGesture = {
    transform: SharedValue<ZoomTransform>;
    /** For the content view, which is centered in the viewport. */
    zoomStyle: AnimatedStyle<ViewStyle>;
    pinch: PinchGesture;
    pan: PanGesture;
    doubleTap: TapGesture;
};

/**
 * Zoom and pan on the UI thread. The caller composes the gestures and attaches them to the viewport view. Pinch and
 * pan do nothing while `isLocked` is true.
 */
export const useZoomGesture = (bounds: ZoomBounds, isLocked?: SharedValue<boolean>): ZoomGesture => {
    const transform = useSharedValue(IDENTITY_ZOOM);

    // After a rotation the offsets belong to another layout.
    useEffect(() => transform.set(IDENTITY_ZOOM), [transform, bounds.viewport.width, bounds.content.width]);

    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
        // The focal point jumps when the first finger lifts.
        if (numberOfPointers < 2 || isLocked?.get()) return;
        transform.set(applyZoom(transform.get(), { factor: scaleChange, focus: { x: focalX, y: focalY } }, bounds));
    });
    const pan = Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
            if (isLocked?.get()) return;
            transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, bounds));
        });
    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(spacing.xl)
        .onEnd(({ x, y }) => {
            const zoomedIn = applyZoom(IDENTITY_ZOOM, { factor: DOUBLE_TAP_SCALE, focus: { x, y } }, bounds);
            const target = transform.get().scale > 1 ? IDENTITY_ZOOM : zoomedIn;
            transform.set(withTiming(target, { duration: MOTION_DURATION_MS }));
        });

    const zoomStyle = useAnimatedStyle<ViewStyle>(() => {
        const { scale, x, y } = transform.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });
    return { transform, zoomStyle, pinch, pan, doubleTap };
};
