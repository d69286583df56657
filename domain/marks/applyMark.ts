import { getCrossProduct, getDistanceToSegment, subtractPoints, type Point, type Segment } from '../geometry/vectors';
import { hasBrushMarks, type Mark } from './mark';
import { getMarkPoints } from './markPoints';

const getSide = (point: Point, { start, end }: Segment): number =>
    Math.sign(getCrossProduct(subtractPoints(end, start), subtractPoints(point, start)));

const isStraddling = ({ start, end }: Segment, line: Segment): boolean => getSide(start, line) * getSide(end, line) < 0;

const measureSegmentGap = (first: Segment, second: Segment): number => {
    if (isStraddling(first, second) && isStraddling(second, first)) return 0;
    return Math.min(
        ...[first.start, first.end].map((point) => getDistanceToSegment(point, second)),
        ...[second.start, second.end].map((point) => getDistanceToSegment(point, first)),
    );
};

/** The first segment has zero length, so that a mark of one point has one too. */
const getSegments = (mark: Mark): Segment[] =>
    getMarkPoints(mark).map((end, index, points) => ({ start: points[index - 1] ?? end, end }));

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
