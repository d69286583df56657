import { minBy } from 'es-toolkit';

import { getEdges } from '../../geometry/polygons';
import { getDistanceToSegment, getMidpoint, getOffsetAlong, type Segment } from '../../geometry/vectors';
import type { Floor, Wall } from '../roomData';

const MAX_OUTLINE_GAP_M = 0.2;

const getEdgesFromTopLeft = ({ outline }: Floor): Segment[] => {
    const topLeft = minBy(outline, ({ x, y }) => x + y);
    const firstIndex = topLeft ? outline.indexOf(topLeft) : 0;
    return getEdges([...outline.slice(firstIndex), ...outline.slice(0, firstIndex)]);
};

/** The order in which walls are numbered: by story, clockwise around the floor, then inner walls from the top. */
export const sortWalls = (walls: Wall[], floors: Floor[]): Wall[] => {
    const edges = floors.flatMap((floor) => getEdgesFromTopLeft(floor).map((edge) => ({ edge, story: floor.story })));
    return walls
        .map((wall) => {
            const midpoint = getMidpoint(wall);
            const match = edges.find(
                ({ edge, story }) => story === wall.story && getDistanceToSegment(midpoint, edge) < MAX_OUTLINE_GAP_M,
            );
            return match
                ? { wall, edgeIndex: edges.indexOf(match), offset: getOffsetAlong(match.edge, midpoint) }
                : { wall, edgeIndex: edges.length, offset: midpoint.y };
        })
        .sort((a, b) => a.wall.story - b.wall.story || a.edgeIndex - b.edgeIndex || a.offset - b.offset)
        .map(({ wall }) => wall);
};
