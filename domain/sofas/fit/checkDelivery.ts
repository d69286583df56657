import { numberWalls } from '../../scans/measureScan';
import type { RoomData } from '../../scans/roomData';
import type { SofaLayout } from '../layOutSofa';
import type { Part } from '../lines';
import { CM_PER_METER } from './pose';

type DoorCheck = { name: string; widthCm: number; heightCm: number; isPassable: boolean };

/** `crossSectionCm` is the two shorter sides of the module with the largest cross-section, the shortest first. */
export type DeliveryCheck = { moduleName: string; crossSectionCm: [number, number]; doors: DoorCheck[] };

/** A module is carried with its longest side pointing through the door. */
const getCrossSection = ({ widthCm, depthCm, heightCm }: Part): [number, number] => {
    const [shortSide = 0, longSide = 0] = [widthCm, depthCm, heightCm].sort((a, b) => a - b);
    return [shortSide, longSide];
};

const getCrossSectionArea = (part: Part): number => {
    const [shortSide, longSide] = getCrossSection(part);
    return shortSide * longSide;
};

/** Checks every door of the scan, on every story. */
export const checkDelivery = (roomData: RoomData, { pieces }: SofaLayout): DeliveryCheck => {
    const largestModule = pieces
        .filter(({ type }) => type !== 'arm')
        .map(({ part }) => part)
        .reduce((largest, part) => (getCrossSectionArea(part) > getCrossSectionArea(largest) ? part : largest));
    const [shortSide, longSide] = getCrossSection(largestModule);
    const doors = numberWalls(roomData)
        .flatMap(({ openings }) => openings)
        .filter(({ type }) => type === 'door')
        .map(({ name, widthM, heightM }) => {
            const [widthCm, heightCm] = [Math.round(widthM * CM_PER_METER), Math.round(heightM * CM_PER_METER)];
            const isPassable = shortSide <= Math.min(widthCm, heightCm) && longSide <= Math.max(widthCm, heightCm);
            return { name, widthCm, heightCm, isPassable };
        });
    return { moduleName: largestModule.name, crossSectionCm: [shortSide, longSide], doors };
};
