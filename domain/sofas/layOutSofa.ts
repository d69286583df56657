import { sumBy } from 'es-toolkit';

import type { ArmType, ModuleType, SofaDesign } from '../records/sofaConfig';
import { getBounds, getBoundsCorners, type Bounds } from '../geometry/polygons';
import { getLeftNormal, movePoint, scalePoint, subtractPoints, type Point } from '../geometry/vectors';
import { SOFA_LINES, type Part } from './lines';

/** `moduleIndex` is the index in `SofaDesign.modules`, or null for an arm. */
type ChainLink = { type: ModuleType | 'arm'; part: Part; moduleIndex: number | null };

/** `origin` is the piece's back left corner, and `direction` runs along its back from there. */
export type SofaPiece = ChainLink & { origin: Point; direction: Point; bounds: Bounds };

/** Centimeters from the top left corner, x right and y down. The main run has its back at the top. */
export type SofaLayout = { pieces: SofaPiece[]; widthCm: number; depthCm: number };

const RIGHT = { x: 1, y: 0 };
const UP = { x: 0, y: -1 };

/** A corner ends in its own backrest, and an ottoman is open on every side. */
export const acceptsArm = (type: ModuleType | undefined): boolean => type !== 'corner' && type !== 'ottoman';

const listChainLinks = ({ line, modules, leftArm, rightArm }: SofaDesign): ChainLink[] => {
    const { modules: parts, arms } = SOFA_LINES[line];
    const listArm = (arm: ArmType, endModule: ModuleType | undefined): ChainLink[] =>
        arm !== 'none' && acceptsArm(endModule) ? [{ type: 'arm', part: arms[arm], moduleIndex: null }] : [];
    return [
        ...listArm(leftArm, modules[0]),
        ...modules.map((type, moduleIndex) => ({ type, part: parts[type], moduleIndex })),
        ...listArm(rightArm, modules.at(-1)),
    ];
};

/** The main run is the middle one of a U, and the longer one of an L. */
const startsWithMainRun = (links: ChainLink[]): boolean => {
    const [cornerIndex, secondCornerIndex] = links.flatMap(({ type }, index) => (type === 'corner' ? [index] : []));
    if (cornerIndex === undefined) return true;
    if (secondCornerIndex !== undefined) return false;
    const getLength = (run: ChainLink[]): number => sumBy(run, ({ part }) => part.widthCm);
    return getLength(links.slice(0, cornerIndex)) >= getLength(links.slice(cornerIndex + 1));
};

/** Joins the pieces along their backs. Each corner turns the chain a quarter turn clockwise. */
const joinLinks = (links: ChainLink[], lineDepthCm: number): SofaPiece[] => {
    let cursor = { x: 0, y: 0 };
    let direction = startsWithMainRun(links) ? RIGHT : UP;
    return links.map((link) => {
        const { widthCm, depthCm } = link.part;
        const front = scalePoint(getLeftNormal(direction), -1);
        // An ottoman has no backrest, and lines up with the front edge.
        const origin = movePoint(cursor, front, Math.max(0, lineDepthCm - depthCm));
        const oppositeCorner = movePoint(movePoint(origin, direction, widthCm), front, depthCm);
        const piece = { ...link, origin, direction, bounds: getBounds([origin, oppositeCorner]) };

        cursor = link.type === 'corner' ? oppositeCorner : movePoint(cursor, direction, widthCm);
        if (link.type === 'corner') direction = front;
        return piece;
    });
};

export const layOutSofa = (design: SofaDesign): SofaLayout => {
    const pieces = joinLinks(listChainLinks(design), SOFA_LINES[design.line].depthCm);
    const { minX, minY, maxX, maxY } = getBounds(pieces.flatMap(({ bounds }) => getBoundsCorners(bounds)));
    const shiftPoint = (point: Point): Point => subtractPoints(point, { x: minX, y: minY });
    return {
        pieces: pieces.map((piece) => ({
            ...piece,
            origin: shiftPoint(piece.origin),
            bounds: getBounds(getBoundsCorners(piece.bounds).map(shiftPoint)),
        })),
        widthCm: maxX - minX,
        depthCm: maxY - minY,
    };
};

/** The fields of a configuration that store `design`. */
export const getDesignFields = (design: SofaDesign): SofaDesign & { widthCm: number; depthCm: number } => {
    const { widthCm, depthCm } = layOutSofa(design);
    return { ...design, widthCm, depthCm };
};
