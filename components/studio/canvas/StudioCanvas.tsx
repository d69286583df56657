import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useSharedValue } from 'react-native-reanimated';

import StoredImageView from '@/components/media/StoredImageView';
import { useZoomGesture } from '@/components/media/useZoomGesture';
import { applyZoom } from '@/components/media/zoomTransform';
import InlineNotice from '@/components/primitives/InlineNotice';
import LiveRegion from '@/components/primitives/LiveRegion';
import { ERROR_MESSAGES } from '@/domain/errors/errorMessages';
import { fitSize } from '@/domain/fitSize';
import { getCropRectangle } from '@/domain/marks/aspectRatio';
import type { Mark } from '@/domain/marks/mark';
import { isMarkOverlapping } from '@/domain/marks/markPoints';
import type { StoredImage } from '@/domain/records/storedImage';
import type { DraftEditor } from '@/hooks/useDraftEditor';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { colors, radii, spacing } from '@/theme/tokens';

import MarksOverlay from '../MarksOverlay';
import CanvasToolbar from './CanvasToolbar';
import CropOverlay from './CropOverlay';
import LiveStroke from './LiveStroke';
import { useCanvasTools } from './useCanvasTools';
import { useDrawGesture } from './useDrawGesture';
import ZoomControls from './ZoomControls';

const MAX_SCALE = 8;

type StudioCanvasProps = { image: StoredImage; editor: DraftEditor; filmstrip: ReactNode };

/** The source image with its marks and crop, the drawing tools beside it and the filmstrip below it. */
const StudioCanvas = ({ image, editor, filmstrip }: StudioCanvasProps): ReactNode => {
    const { draft, limitErrorCode, dispatch } = editor;
    const tools = useCanvasTools();
    const [viewport, measureViewport] = useMeasuredSize();
    const bounds = { viewport, content: fitSize(image, viewport), maxScale: MAX_SCALE };

    const addMark = useCallback(
        (mark: Mark) => {
            if (isMarkOverlapping(mark, getCropRectangle(image, 'original'))) dispatch({ type: 'addMark', mark });
        },
        [image, dispatch],
    );
    const isDrawing = useSharedValue(false);
    const { transform, zoomStyle, pinch, pan } = useZoomGesture(bounds, isDrawing);
    const { draw, stroke } = useDrawGesture({
        tool: tools.isMoving ? null : tools.tool,
        imageSize: image,
        bounds,
        transform,
        isDrawing,
        onMark: addMark,
    });

    const zoomAtCenter = (factor: number): void => {
        const focus = { x: viewport.width / 2, y: viewport.height / 2 };
        transform.set(applyZoom(transform.get(), { factor, focus }, bounds));
    };

    return (
        <View style={styles.stage}>
            <CanvasToolbar tools={tools} editor={editor} />
            <View style={styles.column}>
                <GestureDetector gesture={Gesture.Simultaneous(draw, pinch, pan.enableTrackpadTwoFingerGesture(true))}>
                    <View accessible role="img" aria-label="Canvas" onLayout={measureViewport} style={styles.viewport}>
                        <Animated.View style={[styles.content, bounds.content, zoomStyle]}>
                            <StoredImageView image={image} variant="preview" style={StyleSheet.absoluteFill} />
                            <MarksOverlay marks={draft.marks} imageSize={image} />
                            <LiveStroke
                                kind={tools.tool.kind}
                                stroke={stroke}
                                isDrawing={isDrawing}
                                imageSize={image}
                            />
                            <CropOverlay imageSize={image} aspect={draft.aspect} />
                        </Animated.View>
                        {tools.isResizingBrush && (
                            <View style={[styles.brushPreview, { width: tools.tool.size, height: tools.tool.size }]} />
                        )}
                    </View>
                </GestureDetector>
                {limitErrorCode !== null && (
                    <LiveRegion announcement={ERROR_MESSAGES[limitErrorCode]} style={styles.notice}>
                        <InlineNotice tone="warning" text={ERROR_MESSAGES[limitErrorCode]} />
                    </LiveRegion>
                )}
                <View style={styles.footer}>
                    {filmstrip}
                    <ZoomControls isMoving={tools.isMoving} onToggleMoving={tools.toggleMoving} onZoom={zoomAtCenter} />
                </View>
            </View>
        </View>
    );
};

export default StudioCanvas;

const styles = StyleSheet.create({
    stage: { flex: 1, flexDirection: 'row', gap: spacing.lg },
    column: { flex: 1, gap: spacing.md },
    viewport: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
        overflow: 'hidden',
    },
    content: { position: 'absolute', borderRadius: radii.control, overflow: 'hidden', pointerEvents: 'none' },
    brushPreview: { borderRadius: radii.pill, borderWidth: 2, borderColor: colors.text, backgroundColor: colors.focus },
    notice: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
    footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
