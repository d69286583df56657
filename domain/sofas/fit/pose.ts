import type { Placement, SofaDesign } from '../../records/sofaConfig';
import { createBox, type Box } from '../../geometry/overlap';
import { getBoundsCenter, type Bounds } from '../../geometry/polygons';
import { getLeftNormal, movePoint, type Point } from '../../geometry/vectors';
import { layOutSofa, type SofaLayout } from '../layOutSofa';

export const CM_PER_METER = 100;

export type Pose = Pick<Placement, 'x' | 'y' | 'angleDeg'>;

/** The unit vector from the sofa's left end to its right end. */
const getWidthAxis = ({ angleDeg }: Pose): Point => {
    const angleRad = (angleDeg * Math.PI) / 180;
    return { x: Math.cos(angleRad), y: Math.sin(angleRad) };
};

/** Moves `pose` toward the sofa's back by `distanceM`. */
export const moveBackward = <Value extends Pose>(pose: Value, distanceM: number): Value => ({
    ...pose,
    ...movePoint(pose, getLeftNormal(getWidthAxis(pose)), distanceM),
});

/** Converts `bounds` in the layout to a box in plan meters. Its edges are the back, right, front and left, in order. */
export const placeBounds = (layout: SofaLayout, bounds: Bounds, pose: Pose): Box => {
    const axis = getWidthAxis(pose);
    const { x, y } = getBoundsCenter(bounds);
    const center = movePoint(
        moveBackward(pose, (layout.depthCm / 2 - y) / CM_PER_METER),
        axis,
        (x - layout.widthCm / 2) / CM_PER_METER,
    );
    return createBox(
        center,
        axis,
        (bounds.maxX - bounds.minX) / CM_PER_METER,
        (bounds.maxY - bounds.minY) / CM_PER_METER,
    );
};

/** Corrects the placement of `design` for a depth that differs from `previousDesign`, so that its back stays put. */
export const preserveBackPosition = (previousDesign: SofaDesign, design: SofaDesign): SofaDesign => {
    const depthChangeCm = layOutSofa(design).depthCm - layOutSofa(previousDesign).depthCm;
    if (design.placement === null || depthChangeCm === 0) return design;
    return { ...design, placement: moveBackward(design.placement, -depthChangeCm / 2 / CM_PER_METER) };
};
