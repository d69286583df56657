import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { partition } from 'es-toolkit';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

import PlanSvg from '@/components/scans/PlanSvg';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Size } from '@/domain/fitSize';
import { scalePoint } from '@/domain/geometry/vectors';
import type { SofaDesign } from '@/domain/records/sofaConfig';
import { DIMENSION_MARGIN_EM } from '@/domain/scans/plan/dimensions';
import { drawStructure } from '@/domain/scans/plan/drawStructure';
import { drawClearances, drawDoorNames, drawOuterDimensions } from '@/domain/sofas/drawing/drawFit';
import { framePlan } from '@/domain/sofas/drawing/framePlan';
import type { PlacedSofa } from '@/domain/sofas/fit/placeSofa';
import { CM_PER_METER } from '@/domain/sofas/fit/pose';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { typography } from '@/theme/tokens';

import SofaShapes from '../SofaShapes';
import ConflictShapes from './ConflictShapes';
import { usePoseGesture, type MoveSofa } from './usePoseGesture';

type FitPlanProps = { design: SofaDesign; placedSofa: PlacedSofa; onMove?: MoveSofa };

const FitLayers = ({ design, placedSofa, onMove, size }: FitPlanProps & { size: Size }): ReactNode => {
    const { plan, layout, placement, fit } = placedSofa;
    const { unitSystem } = useCurrentWorkspace().profile;
    const { fontSize } = useWindowLayout().isWide ? typography.label : typography.micro;
    const { scale, center } = framePlan(plan.bounds, placement, size, DIMENSION_MARGIN_EM * fontSize);
    const { gesture, sofaStyle, measurementStyle } = usePoseGesture({ pose: placement, center, scale, onMove });

    const [floorShapes, wallShapes] = useMemo(() => {
        const [floors, walls] = partition(drawStructure(plan, { scale }), ({ role }) => role === 'floor');
        const options = { scale, fontSize, unitSystem };
        return [[...floors, ...drawOuterDimensions(plan, options), ...drawDoorNames(plan, options)], walls];
    }, [plan, scale, fontSize, unitSystem]);
    const frame = { size, center: scalePoint(center, scale) };
    const sofaScale = scale / CM_PER_METER;

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.layers}>
                <View style={styles.layer}>
                    <PlanSvg {...frame} shapes={floorShapes} />
                </View>
                <Animated.View style={[styles.layer, sofaStyle]}>
                    <Svg width={layout.widthCm * sofaScale} height={layout.depthCm * sofaScale}>
                        <SofaShapes design={design} transform={`scale(${sofaScale})`} />
                    </Svg>
                </Animated.View>
                <View style={styles.layer}>
                    <PlanSvg {...frame} shapes={wallShapes} />
                </View>
                <Animated.View style={[styles.layer, measurementStyle]}>
                    <PlanSvg {...frame} shapes={drawClearances(fit, { scale, fontSize, unitSystem })}>
                        <ConflictShapes fit={fit} scale={scale} />
                    </PlanSvg>
                </Animated.View>
            </View>
        </GestureDetector>
    );
};

/** The sofa on its scan's plan. With `onMove`, a drag or a two-finger turn anywhere on the plan moves it. */
const FitPlan = (props: FitPlanProps): ReactNode => {
    const [size, measureSize] = useMeasuredSize();
    return (
        <View accessible role="img" aria-label="Sofa on the floor plan" onLayout={measureSize} style={styles.plan}>
            {size.width > 0 && <FitLayers {...props} size={size} />}
        </View>
    );
};

export default FitPlan;

const styles = StyleSheet.create({
    plan: { flex: 1, overflow: 'hidden' },
    layers: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    layer: { position: 'absolute', pointerEvents: 'none' },
});
