import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from 'es-toolkit';
import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { COLLAGE_COLUMN_COUNT, MAX_COLLAGE_ROW_SPAN } from '@/domain/moodboards/limits';
import type { CellSpan } from '@/domain/moodboards/packCollage';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import SelectionRing from './SelectionRing';

type ResizeHandleProps = { span: CellSpan; onResize: (span: CellSpan) => void };

/** Covers a collage tile. Dragging its corner outlines the nearest whole number of cells, and releasing applies it. */
const ResizeHandle = ({ span, onResize }: ResizeHandleProps): ReactNode => {
    const [size, measureSize] = useMeasuredSize();
    const [previewSpan, setPreviewSpan] = useState<CellSpan | null>(null);
    const cellSize = size.width / span.columnSpan;

    const getDraggedSpan = ({
        translationX,
        translationY,
    }: {
        translationX: number;
        translationY: number;
    }): CellSpan => ({
        columnSpan: clamp(Math.round(span.columnSpan + translationX / cellSize), 1, COLLAGE_COLUMN_COUNT),
        rowSpan: clamp(Math.round(span.rowSpan + translationY / cellSize), 1, MAX_COLLAGE_ROW_SPAN),
    });
    const drag = Gesture.Pan()
        .runOnJS(true)
        .minDistance(1)
        .onUpdate((event) => setPreviewSpan(getDraggedSpan(event)))
        .onEnd((event, isReleased) => {
            setPreviewSpan(null);
            if (isReleased) onResize(getDraggedSpan(event));
        });

    return (
        <View onLayout={measureSize} style={[StyleSheet.absoluteFill, styles.cover]}>
            {previewSpan && (
                <View style={{ width: previewSpan.columnSpan * cellSize, height: previewSpan.rowSpan * cellSize }}>
                    <SelectionRing isDashed />
                </View>
            )}
            <GestureDetector gesture={drag}>
                <View collapsable={false} testID="resize-handle" style={styles.target}>
                    <View style={styles.handle}>
                        <MoveDiagonal2 size={sizes.iconSmall} color={colors.text} />
                    </View>
                </View>
            </GestureDetector>
        </View>
    );
};

export default ResizeHandle;

const styles = StyleSheet.create({
    cover: { pointerEvents: 'box-none' },
    target: { position: 'absolute', right: 0, bottom: 0, padding: spacing.sm, cursor: 'pointer' },
    handle: { padding: spacing.sm, borderRadius: radii.control, backgroundColor: colors.accent },
});
