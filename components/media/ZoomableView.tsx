import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { fitSize, type Size } from '@/domain/fitSize';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';

import { useZoomGesture } from './useZoomGesture';

const MAX_SCALE = 6;

type ZoomableViewProps = PropsWithChildren<{
    /** Only its aspect ratio matters. */
    contentSize: Size;
    onZoomChange?: (isZoomed: boolean) => void;
}>;

/** Fits its children in its parent, with pinch, double tap and pan. Until it is zoomed, a drag goes to the parent. */
const ZoomableView = ({ contentSize, onZoomChange, children }: ZoomableViewProps): ReactNode => {
    const [viewport, measureViewport] = useMeasuredSize();
    const [isZoomed, setIsZoomed] = useState(false);
    const content = fitSize(contentSize, viewport);
    const { transform, zoomStyle, pinch, pan, doubleTap } = useZoomGesture({ viewport, content, maxScale: MAX_SCALE });

    const reportZoom = (isNowZoomed: boolean): void => {
        setIsZoomed(isNowZoomed);
        onZoomChange?.(isNowZoomed);
    };
    useAnimatedReaction(
        () => transform.get().scale > 1,
        (isNowZoomed, wasZoomed) => {
            if (isNowZoomed !== (wasZoomed ?? false)) scheduleOnRN(reportZoom, isNowZoomed);
        },
    );

    return (
        <GestureDetector gesture={Gesture.Simultaneous(pinch, pan.enabled(isZoomed), doubleTap)}>
            <View onLayout={measureViewport} style={styles.viewport}>
                <Animated.View style={[styles.content, content, zoomStyle]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
};

export default ZoomableView;

const styles = StyleSheet.create({
    viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    content: { position: 'absolute' },
});
