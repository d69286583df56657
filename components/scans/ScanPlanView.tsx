import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useZoomGesture } from '@/components/media/useZoomGesture';
import { applyPan, convertToContentPoint } from '@/components/media/zoomTransform';
import { getBoundsCenter } from '@/domain/geometry/polygons';
import { getMidpoint, movePoint, scalePoint, subtractPoints, type Point } from '@/domain/geometry/vectors';
import type { UnitSystem } from '@/domain/records/user';
import { DIMENSION_MARGIN_EM } from '@/domain/scans/plan/dimensions';
import { drawAnnotations } from '@/domain/scans/plan/drawAnnotations';
import { drawStructure } from '@/domain/scans/plan/drawStructure';
import { getFitScale } from '@/domain/scans/plan/planShapes';
import { findWallNear, type StoryPlan } from '@/domain/scans/plan/storyPlan';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { sizes, spacing, typography } from '@/theme/tokens';

import PlanSvg from './PlanSvg';
import { useSettledZoom } from './useSettledZoom';

const MIN_ZOOM_LIMIT = 3;
/** Points per meter at which even a very short wall has room for its dimension. */
const DETAIL_SCALE = 240;
/** The drawing exceeds the viewport by this factor, so that a pan reveals plan before the redraw. */
const OVERSCAN = 1.5;
/** In a lower viewport, such as above the expanded panel of a small phone, labels would leave no room for the plan. */
const MIN_LABELED_HEIGHT = 180;

type ScanPlanViewProps = {
    plan: StoryPlan;
    unitSystem: UnitSystem;
    selectedWallId: string | null;
    onSelectWall: (wallId: string | null) => void;
};

/** A gesture transforms the last drawing on the UI thread. At rest the plan is redrawn sharp, with text at its size. */
const ScanPlanView = ({ plan, unitSystem, selectedWallId, onSelectWall }: ScanPlanViewProps): ReactNode => {
    const [viewport, measureViewport] = useMeasuredSize();
    const { fontSize } = viewport.width >= sizes.wideWindow ? typography.label : typography.micro;
    const hasLabels = viewport.height >= MIN_LABELED_HEIGHT;
    const margin = hasLabels ? DIMENSION_MARGIN_EM * fontSize + spacing.xs : spacing.md;
    const fitScale = getFitScale(plan.bounds, viewport, margin);
    const zoomBounds = { viewport, content: viewport, maxScale: Math.max(MIN_ZOOM_LIMIT, DETAIL_SCALE / fitScale) };
    const { transform, zoomStyle, pinch, pan, doubleTap } = useZoomGesture(zoomBounds);
    const zoom = useSettledZoom(transform);

    const scale = fitScale * zoom.scale;
    const shapes = useMemo(
        () => [
            ...drawStructure(plan, { scale, selectedWallId }),
            ...(hasLabels ? drawAnnotations(plan, { scale, selectedWallId, fontSize, unitSystem }) : []),
        ],
        [plan, scale, selectedWallId, fontSize, unitSystem, hasLabels],
    );

    const planCenter = getBoundsCenter(plan.bounds);
    const revealWall = useEffectEvent((wallId: string | null) => {
        const wall = plan.walls.find(({ id }) => id === wallId);
        if (!wall) return;
        const currentZoom = transform.get();
        const offset = movePoint(
            currentZoom,
            subtractPoints(getMidpoint(wall), planCenter),
            fitScale * currentZoom.scale,
        );
        if (Math.abs(offset.x) <= viewport.width / 2 && Math.abs(offset.y) <= viewport.height / 2) return;
        transform.set(applyPan(currentZoom, scalePoint(offset, -1), zoomBounds));
    });
    useEffect(() => revealWall(selectedWallId), [selectedWallId]);

    const selectWallAt = (viewportPoint: Point): void => {
        const currentZoom = transform.get();
        const contentPoint = convertToContentPoint(viewportPoint, currentZoom, zoomBounds);
        const offset = subtractPoints(contentPoint, { x: viewport.width / 2, y: viewport.height / 2 });
        const maxDistanceM = sizes.touchTarget / 2 / (fitScale * currentZoom.scale);
        onSelectWall(findWallNear(plan, movePoint(planCenter, offset, 1 / fitScale), maxDistanceM)?.id ?? null);
    };
    const tap = Gesture.Tap()
        .maxDistance(spacing.md)
        .runOnJS(true)
        .onEnd((event, isSuccess) => {
            if (isSuccess) selectWallAt(event);
        });

    const inverseZoom = [{ scale: 1 / zoom.scale }, { translateX: -zoom.x }, { translateY: -zoom.y }];
    const drawingSize = { width: viewport.width * OVERSCAN, height: viewport.height * OVERSCAN };
    return (
        <GestureDetector
            gesture={Gesture.Simultaneous(pinch, pan.enabled(zoom.scale > 1), Gesture.Exclusive(doubleTap, tap))}
        >
            <View accessible role="img" aria-label="Floor plan" onLayout={measureViewport} style={styles.viewport}>
                {viewport.width > 0 && (
                    <Animated.View style={[styles.drawing, zoomStyle]}>
                        <View style={{ transform: inverseZoom }}>
                            <PlanSvg
                                shapes={shapes}
                                size={drawingSize}
                                center={subtractPoints(scalePoint(planCenter, scale), zoom)}
                            />
                        </View>
                    </Animated.View>
                )}
            </View>
        </GestureDetector>
    );
};

export default ScanPlanView;

const styles = StyleSheet.create({
    viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    drawing: { position: 'absolute', pointerEvents: 'none' },
});
