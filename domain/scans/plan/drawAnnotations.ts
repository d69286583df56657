import { without } from 'es-toolkit';

import { createSegmentBox, isBoxClear, type Box } from '../../geometry/overlap';
import { getDirection, getDistance, getOffsetAlong, movePoint, type Segment } from '../../geometry/vectors';
import { drawDimension, listDimensions, type Dimension, type DimensionOptions } from './dimensions';
import { getWallWidth } from './drawStructure';
import { getTextBox, scaleSegment, type PlanShape, type TextShape } from './planShapes';
import { listRoomLabels } from './roomLabels';
import type { PlanWall, StoryPlan } from './storyPlan';

const LINE_CLEARANCE_EM = 0.5;

const trimSegment = (segment: Segment, length: number): Segment => {
    const trimLength = Math.min(length, getDistance(segment.start, segment.end) / 4);
    const direction = getDirection(segment);
    return {
        start: movePoint(segment.start, direction, trimLength),
        end: movePoint(segment.end, direction, -trimLength),
    };
};

type Layout = { roomLabels: TextShape[]; dimensions: Map<PlanWall, Dimension> };

/** Places the room labels, then a dimension for each of `walls` in order. `requiredWall` gets one even without room. */
const layOutAnnotations = (
    plan: StoryPlan,
    walls: PlanWall[],
    options: DimensionOptions,
    requiredWall?: PlanWall,
): Layout => {
    const { scale, fontSize } = options;
    const wallWidth = getWallWidth(scale);
    const wallBoxes = plan.walls.map((wall) => createSegmentBox(scaleSegment(wall, scale), wallWidth));
    const obstacles = [...wallBoxes];
    const areClear = (boxes: Box[]): boolean => boxes.every((box) => isBoxClear(box, obstacles));

    // A line may end on a neighboring wall or on the next line, so its ends do not count.
    const getDimensionBoxes = ({ label, line }: Dimension): Box[] => [
        getTextBox(label),
        ...(line ? [createSegmentBox(trimSegment(line, wallWidth), LINE_CLEARANCE_EM * fontSize)] : []),
    ];
    // Beyond a second wall, a dimension would read as that wall's.
    const isNextToWall = ({ label }: Dimension, wall: PlanWall): boolean => {
        const segment = scaleSegment(wall, scale);
        const foot = movePoint(segment.start, getDirection(segment), getOffsetAlong(segment, label.center));
        const leader = {
            start: movePoint(foot, getDirection({ start: foot, end: label.center }), wallWidth),
            end: label.center,
        };
        return isBoxClear(createSegmentBox(leader, 1), wallBoxes);
    };

    const layout: Layout = { roomLabels: [], dimensions: new Map() };
    for (const candidates of plan.rooms.flatMap((room) => listRoomLabels(room, options))) {
        const texts = candidates.find((candidate) => areClear(candidate.map(getTextBox))) ?? [];
        obstacles.push(...texts.map(getTextBox));
        layout.roomLabels.push(...texts);
    }
    for (const wall of walls) {
        const candidates = listDimensions(wall, options);
        const dimension =
            candidates.find((candidate) => areClear(getDimensionBoxes(candidate)) && isNextToWall(candidate, wall)) ??
            (wall === requiredWall ? candidates[0] : undefined);
        if (!dimension) continue;
        obstacles.push(...getDimensionBoxes(dimension));
        layout.dimensions.set(wall, dimension);
    }
    return layout;
};

const drawLayout = ({ roomLabels, dimensions }: Layout): PlanShape[] => [
    ...roomLabels,
    ...[...dimensions.values()].flatMap(drawDimension),
];

/**
 * Room labels and dimensions. Each takes its first position that touches no wall and no earlier annotation, and is left
 * out when it has none, so a greater `scale` reveals more. The selected wall's dimension always shows.
 */
export const drawAnnotations = (plan: StoryPlan, options: DimensionOptions): PlanShape[] => {
    const walls = [...plan.walls].sort((a, b) => b.lengthM - a.lengthM);
    const layout = layOutAnnotations(plan, walls, options);
    const selectedWall = walls.find(({ id }) => id === options.selectedWallId);
    if (!selectedWall || layout.dimensions.has(selectedWall)) return drawLayout(layout);

    return drawLayout(layOutAnnotations(plan, [selectedWall, ...without(walls, selectedWall)], options, selectedWall));
};
