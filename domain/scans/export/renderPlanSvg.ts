import { markup, type Markup } from '../../print/markup';
import { PRINT_COLORS } from '../../print/printDocument';
import type { UnitSystem } from '../../records/user';
import { getBoundsCenter } from '../../geometry/polygons';
import { scalePoint, type Point } from '../../geometry/vectors';
import { DIMENSION_MARGIN_EM } from '../plan/dimensions';
import { drawAnnotations } from '../plan/drawAnnotations';
import { drawStructure } from '../plan/drawStructure';
import {
    formatSvgPoints,
    formatViewBox,
    getFitScale,
    getTextTransform,
    type PlanPalette,
    type PlanShape,
} from '../plan/planShapes';
import type { StoryPlan } from '../plan/storyPlan';

const FONT_SIZE_PT = 7;

const PRINT_PALETTE: PlanPalette = {
    floor: PRINT_COLORS.wash,
    wall: PRINT_COLORS.ink,
    selectedWall: PRINT_COLORS.accent,
    door: PRINT_COLORS.ink,
    window: PRINT_COLORS.accent,
    opening: PRINT_COLORS.muted,
    dimension: PRINT_COLORS.muted,
    dimensionText: PRINT_COLORS.ink,
    selectedDimension: PRINT_COLORS.accent,
    roomName: PRINT_COLORS.ink,
    roomArea: PRINT_COLORS.muted,
};

type FrameSize = { widthPt: number; heightPt: number };

type PlanSvgOptions = FrameSize & {
    unitSystem: UnitSystem;
    /** Points per meter. The default fills the frame. */
    scale?: number;
    hasWallNumbers?: boolean;
    /** SVG drawn over the plan, in points from the plan's origin. */
    overlay?: Markup;
};

/** The greatest scale, in points per meter, at which `plan` and its dimensions fit in the frame. */
export const getPrintFitScale = (plan: StoryPlan, { widthPt, heightPt }: FrameSize): number =>
    getFitScale(plan.bounds, { width: widthPt, height: heightPt }, (DIMENSION_MARGIN_EM + 1) * FONT_SIZE_PT);

const renderShape = (shape: PlanShape): Markup => {
    const color = PRINT_PALETTE[shape.role];
    switch (shape.kind) {
        case 'polygon':
            return markup`<polygon points="${formatSvgPoints(shape.points)}" fill="${color}"/>`;
        case 'line':
            return markup`<polyline points="${formatSvgPoints([shape.start, shape.end])}" stroke="${color}" stroke-width="${shape.width}"/>`;
        case 'text':
            return markup`<text transform="${getTextTransform(shape)}" font-size="${shape.fontSize}" font-weight="${shape.role === 'roomName' ? 600 : 400}" fill="${color}">${shape.text}</text>`;
    }
};

export const renderPlanShapes = (shapes: PlanShape[]): Markup => markup`${shapes.map(renderShape)}`;

/** An SVG element of the frame's size with `center`, in the coordinates of `content`, in its middle. */
export const renderSvgFrame = ({ widthPt, heightPt }: FrameSize, center: Point, content: Markup): Markup => {
    const viewBox = formatViewBox(center, { width: widthPt, height: heightPt });
    return markup`<svg xmlns="http://www.w3.org/2000/svg" width="${widthPt}pt" height="${heightPt}pt" viewBox="${viewBox}" text-anchor="middle">${content}</svg>`;
};

/** A dimensioned plan for a printed page. `getStoryPlan(roomData)` gives `plan`. */
export const renderPlanSvg = (plan: StoryPlan, options: PlanSvgOptions): Markup => {
    const { scale = getPrintFitScale(plan, options), overlay = null } = options;
    const shapes = [
        ...drawStructure(plan, { scale }),
        ...drawAnnotations(plan, { ...options, scale, fontSize: FONT_SIZE_PT }),
    ];
    const center = scalePoint(getBoundsCenter(plan.bounds), scale);
    return renderSvgFrame(options, center, markup`${renderPlanShapes(shapes)}${overlay}`);
};
