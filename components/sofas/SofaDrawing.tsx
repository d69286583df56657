import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import PlanSvg from '@/components/scans/PlanSvg';
import { useCurrentWorkspace } from '@/context/workspace';
import type { SofaDesign } from '@/domain/records/sofaConfig';
import { describeSeating } from '@/domain/sofas/describeSofa';
import { drawSofaDimensions, SOFA_MARGIN_EM } from '@/domain/sofas/drawing/drawDimensions';
import { frameSofa } from '@/domain/sofas/drawing/frameSofa';
import { layOutSofa } from '@/domain/sofas/layOutSofa';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing, typography } from '@/theme/tokens';

import SofaShapes from './SofaShapes';

/** Points per centimeter. */
const DEFAULT_MAX_SCALE = 2.1;

type SofaDrawingProps = {
    design: SofaDesign;
    hasDimensions?: boolean;
    maxScale?: number;
    /** Renders into a view that covers the sofa's bounds exactly. */
    renderOverlay?: (scale: number) => ReactNode;
};

/** Fills its parent with the sofa seen from above. */
const SofaDrawing = ({
    design,
    hasDimensions,
    maxScale = DEFAULT_MAX_SCALE,
    renderOverlay,
}: SofaDrawingProps): ReactNode => {
    const [size, measureSize] = useMeasuredSize();
    const { unitSystem } = useCurrentWorkspace().profile;
    const { fontSize } = useWindowLayout().isWide ? typography.label : typography.micro;
    const layout = layOutSofa(design);
    const margin = hasDimensions ? SOFA_MARGIN_EM * fontSize : spacing.xs;
    const { scale, center } = frameSofa(layout, { size, margin, maxScale });
    const dimensions = hasDimensions ? drawSofaDimensions(layout, { scale, fontSize, unitSystem }) : [];

    return (
        <View onLayout={measureSize} style={styles.drawing}>
            <View
                accessible={hasDimensions}
                aria-hidden={!hasDimensions}
                role="img"
                aria-label={`Sofa from above, ${describeSeating(design)}`}
                style={StyleSheet.absoluteFill}
            >
                {size.width > 0 && (
                    <PlanSvg shapes={dimensions} size={size} center={center}>
                        <SofaShapes design={design} transform={`scale(${scale})`} />
                    </PlanSvg>
                )}
            </View>
            {renderOverlay && (
                <View style={{ width: layout.widthCm * scale, height: layout.depthCm * scale }}>
                    {renderOverlay(scale)}
                </View>
            )}
        </View>
    );
};

export default SofaDrawing;

const styles = StyleSheet.create({
    drawing: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
