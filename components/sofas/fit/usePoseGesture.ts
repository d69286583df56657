import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';

import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/domain/geometry/vectors';
import type { Pose } from '@/domain/sofas/fit/pose';

const SNAP_DISTANCE_M = 0.2;

export type MoveSofa = (pose: Pose, snapDistanceM: number) => void;

type PoseGestureOptions = {
    pose: Pose;
    /** The plan point in the middle of the view. */
    center: Point;
    /** Points per meter. */
    scale: number;
    /** Without it the gesture is disabled. */
    onMove?: MoveSofa;
};

type PoseGesture = {
    gesture: SimultaneousGesture;
    /** For the sofa's view, which is centered in the plan's. */
    sofaStyle: AnimatedStyle<ViewStyle>;
    /** Hides the measurements, which belong to `pose`, while the sofa is away from it. */
    measurementStyle: AnimatedStyle<ViewStyle>;
};

/** Drags and rotates on the UI thread, and calls `onMove` once, when the last gesture ends. */
export const usePoseGesture = ({ pose, center, scale, onMove }: PoseGestureOptions): PoseGesture => {
    const livePose = useSharedValue<Pose>(pose);
    const activeCount = useSharedValue(0);

    // After every render, because a drop that snaps back to `pose` changes no dependency.
    useEffect(() => {
        if (activeCount.get() === 0) livePose.set({ x: pose.x, y: pose.y, angleDeg: pose.angleDeg });
    });

    const reportMove = (droppedPose: Pose): void => onMove?.(droppedPose, SNAP_DISTANCE_M);
    const startGesture = (): void => {
        'worklet';
        activeCount.set(activeCount.get() + 1);
    };
    const endGesture = (): void => {
        'worklet';
        activeCount.set(activeCount.get() - 1);
        if (activeCount.get() === 0) scheduleOnRN(reportMove, livePose.get());
    };
    const pan = Gesture.Pan()
        .enabled(onMove !== undefined)
        .averageTouches(true)
        .onStart(startGesture)
        .onChange(({ changeX, changeY }) => {
            const { x, y, angleDeg } = livePose.get();
            livePose.set({ x: x + changeX / scale, y: y + changeY / scale, angleDeg });
        })
        .onEnd(endGesture);
    const rotation = Gesture.Rotation()
        .enabled(onMove !== undefined)
        .onStart(startGesture)
        .onChange(({ rotationChange }) => {
            const { x, y, angleDeg } = livePose.get();
            livePose.set({ x, y, angleDeg: angleDeg + (rotationChange * 180) / Math.PI });
        })
        .onEnd(endGesture);

    const sofaStyle = useAnimatedStyle<ViewStyle>(() => {
        const { x, y, angleDeg } = livePose.get();
        return {
            transform: [
                { translateX: (x - center.x) * scale },
                { translateY: (y - center.y) * scale },
                { rotate: `${angleDeg}deg` },
            ],
        };
    });
    const measurementStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: activeCount.get() === 0 ? 1 : 0 }));
    return { gesture: Gesture.Simultaneous(pan, rotation), sofaStyle, measurementStyle };
};
