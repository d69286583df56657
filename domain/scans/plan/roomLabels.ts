import type { UnitSystem } from '../../records/user';
import { formatArea } from '../../units';
import { movePoint, scalePoint, type Point } from '../../geometry/vectors';
import { getIdentifiedSections, getSectionName, type NamedRoom } from '../measureScan';
import type { TextShape } from './planShapes';

const RIGHT = { x: 1, y: 0 };
const DOWN = { x: 0, y: 1 };
const FONT_FACTORS = [1.15, 0.95, 0.78];
const AREA_FONT_FACTOR = 0.88;
const LINE_OFFSET_EM = 0.68;

type LabelOptions = { scale: number; fontSize: number; unitSystem: UnitSystem };

const createText = (role: TextShape['role'], text: string, center: Point, fontSize: number): TextShape => ({
    kind: 'text',
    role,
    text,
    center,
    direction: RIGHT,
    fontSize,
});

const listCandidates = (name: string, area: string | null, centers: Point[], options: LabelOptions): TextShape[][] => {
    const positions = FONT_FACTORS.flatMap((factor) =>
        centers.map((center) => ({ center: scalePoint(center, options.scale), size: options.fontSize * factor })),
    );
    const nameCandidates = positions.map(({ center, size }) => [createText('roomName', name, center, size)]);
    if (area === null) return nameCandidates;

    const fullCandidates = positions.map(({ center, size }) => [
        createText('roomName', name, movePoint(center, DOWN, -size * LINE_OFFSET_EM), size),
        createText('roomArea', area, movePoint(center, DOWN, size * LINE_OFFSET_EM), size * AREA_FONT_FACTOR),
    ]);
    return [...fullCandidates, ...nameCandidates];
};

/**
 * One entry per label of `room`, each a list of ways to draw it, best first. A room with several sections gets a label
 * for each, without an area, since a section has no outline.
 */
export const listRoomLabels = (room: NamedRoom, options: LabelOptions): TextShape[][][] => {
    const sections = getIdentifiedSections(room);
    if (sections.length > 1) {
        return sections.map(({ type, center }) => listCandidates(getSectionName(type), null, [center], options));
    }
    const centers = [...sections.map(({ center }) => center), room.center];
    return [listCandidates(room.name, formatArea(room.areaM2, options.unitSystem), centers, options)];
};
