import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ZoomBounds, ZoomTransform } from '@/components/media/zoomTransform';
import type { Size } from '@/domain/fitSize';
import type { Mark } from '@/domain/marks/mark';

import { extendStroke, isStrokeComplete, startStroke, type DrawingTool } from './stroke';

type DrawGestureOptions = {
    /** Null while one pointer pans. */
    tool: DrawingTool | null;
    imageSize: Size;
    bounds: ZoomBounds;
    transform: SharedValue<ZoomTransform>;
    /** Set while a pointer draws. */
    isDrawing: SharedValue<boolean>;
    onMark: (mark: Mark) => void;
};

/** `stroke` is the mark being drawn, or the last one drawn. */
type DrawGesture = { draw: PanGesture; stroke: SharedValue<Mark | null> };

/**
 * Draws on the UI thread and calls `onMark` once, when the pointer lifts. A second finger discards a finger's stroke,
 * because it starts a pinch. Once a stylus has touched, fingers and palms neither draw nor interrupt its strokes.
 */
export const useDrawGesture = ({
    tool,
    imageSize,
    bounds,
    transform,
    isDrawing,
    onMark,
}: DrawGestureOptions): DrawGesture => {
    const stroke = useSharedValue<Mark | null>(null);
    const pointer = useSharedValue({ id: 0, isStylus: false });
    const hasStylusTouched = useSharedValue(false);

    const discardStroke = (): void => {
        'worklet';
        if (isDrawing.get()) stroke.set(null);
        isDrawing.set(false);
    };
    const commitStroke = (): void => {
        'worklet';
        const mark = stroke.get();
        if (isDrawing.get() && mark !== null && isStrokeComplete(mark)) scheduleOnRN(onMark, mark);
        isDrawing.set(false);
    };

    const draw = Gesture.Pan()
        .minDistance(0)
        .onTouchesDown(({ changedTouches: [touch], numberOfTouches, pointerType }, stateManager) => {
            if (isDrawing.get() && pointer.get().isStylus) return;
            if (numberOfTouches > 1) return discardStroke();

            const isStylus = pointerType === PointerType.STYLUS;
            if (isStylus) hasStylusTouched.set(true);
            // Failing releases a resting palm, so that a stylus that lands after it starts a gesture of its own.
            if (pointerType === PointerType.TOUCH && hasStylusTouched.get()) return stateManager.fail();
            if (tool === null || touch === undefined) return;

            pointer.set({ id: touch.id, isStylus });
            stroke.set(startStroke(tool, touch, { imageSize, bounds, transform: transform.get() }));
            isDrawing.set(true);
        })
        .onTouchesMove(({ changedTouches }) => {
            const mark = stroke.get();
            const touch = changedTouches.find(({ id }) => id === pointer.get().id);
            if (!isDrawing.get() || mark === null || touch === undefined) return;
            stroke.set(extendStroke(mark, touch, { imageSize, bounds, transform: transform.get() }));
        })
        .onTouchesUp(({ changedTouches }) => {
            if (changedTouches.some(({ id }) => id === pointer.get().id)) commitStroke();
        })
        // The system cancels a touch that it recognizes as a palm. A stylus stroke that it interrupts is still meant.
        .onTouchesCancelled(() => (pointer.get().isStylus ? commitStroke() : discardStroke()))
        .onFinalize(commitStroke);

    return { draw, stroke };
};
