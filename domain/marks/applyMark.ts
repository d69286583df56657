import { hasBrushMarks, type Mark } from './mark';
import { getMarkPoints, type MarkPoint } from './markPoints';

type Segment = [MarkPoint, MarkPoint];

const measureDistanceToSegment = (point: MarkPoint, [start, end]: Segment): number => {
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const projection = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / (deltaX ** 2 + deltaY ** 2 || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    return Math.hypot(point.x - start.x - fraction * deltaX, point.y - start.y - fraction * deltaY);
};

const getSide = (point: MarkPoint, [start, end]: Segment): number =>
    Math.sign((end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x));

const isStraddling = ([start, end]: Segment, line: Segment): boolean => getSide(start, line) * getSide(end, line) < 0;

const measureSegmentGap = (first: Segment, second: Segment): number => {
    if (isStraddling(first, second) && isStraddling(second, first)) return 0;
    return Math.min(
        ...first.map((point) => measureDistanceToSegment(point, second)),
        ...second.map((point) => measureDistanceToSegment(point, first)),
    );
};

/** The first segment has zero length, so that a mark of one point has one too. */
const getSegments = (mark: Mark): Segment[] =>
    getMarkPoints(mark).map((point, index, points) => [points[index - 1] ?? point, point]);

const isTouching = (eraser: Mark, arrow: Mark): boolean => {
    const maxGap = (eraser.width + arrow.width) / 2;
    const arrowSegments = getSegments(arrow);
    return getSegments(eraser).some((segment) =>
        arrowSegments.some((arrowSegment) => measureSegmentGap(segment, arrowSegment) <= maxGap),
    );
};

/** Adds `mark` to `marks`. An eraser removes each arrow that it touches, and is kept only if there is tint to erase. */
export const applyMark = (marks: Mark[], mark: Mark): Mark[] => {
    if (mark.kind !== 'eraser') return [...marks, mark];

    const remainingMarks = marks.filter((candidate) => candidate.kind !== 'arrow' || !isTouching(mark, candidate));
    return hasBrushMarks(remainingMarks) ? [...remainingMarks, mark] : remainingMarks;
};
