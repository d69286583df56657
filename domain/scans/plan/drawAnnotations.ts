import { partition } from 'es-toolkit';

import { createSegmentBox, isBoxClear, type Box } from '../geometry/overlap';
import { getDirection, getDistance, movePoint, type Segment } from '../geometry/vectors';
import { drawDimension, listDimensions, type Dimension, type DimensionOptions } from './dimensions';
import { getWallWidth } from './drawStructure';
import { getTextBox, scaleSegment, type PlanShape } from './planShapes';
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

/**
 * Room labels and dimensions. Each takes its first position that touches no wall and no earlier annotation, and is left
 * out when it has none, so a greater `scale` reveals more. The selected wall's dimension always shows.
 */
export const drawAnnotations = (plan: StoryPlan, options: DimensionOptions): PlanShape[] => {
    const { scale, fontSize, selectedWallId } = options;
    const wallWidth = getWallWidth(scale);
    const obstacles = plan.walls.map((wall) => createSegmentBox(scaleSegment(wall, scale), wallWidth));
    const shapes: PlanShape[] = [];
    const areClear = (boxes: Box[]): boolean => boxes.every((box) => isBoxClear(box, obstacles));

    // A line may end on a neighboring wall or on the next line, so its ends do not count.
    const getDimensionBoxes = ({ label, line }: Dimension): Box[] => [
        getTextBox(label),
        ...(line ? [createSegmentBox(trimSegment(line, wallWidth), LINE_CLEARANCE_EM * fontSize)] : []),
    ];
    const addDimension = (wall: PlanWall): void => {
        const candidates = listDimensions(wall, options);
        const fallback = wall.id === selectedWallId ? candidates[0] : undefined;
        const dimension = candidates.find((candidate) => areClear(getDimensionBoxes(candidate))) ?? fallback;
        if (!dimension) return;
        obstacles.push(...getDimensionBoxes(dimension));
        shapes.push(...drawDimension(dimension));
    };

    for (const candidates of plan.rooms.flatMap((room) => listRoomLabels(room, options))) {
        const texts = candidates.find((candidate) => areClear(candidate.map(getTextBox))) ?? [];
        obstacles.push(...texts.map(getTextBox));
        shapes.push(...texts);
    }
    const longestFirst = [...plan.walls].sort((a, b) => b.lengthM - a.lengthM);
    partition(longestFirst, ({ id }) => id === selectedWallId)
        .flat()
        .forEach(addDimension);
    return shapes;
};
