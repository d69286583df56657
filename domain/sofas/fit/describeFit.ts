import { capitalize } from 'es-toolkit';

import { isolateDirection } from '../../isolateDirection';
import type { UnitSystem } from '../../records/user';
import { formatDimensions } from '../../units';
import type { DeliveryCheck } from './checkDelivery';
import type { Side } from './measureGaps';
import type { PlacedSofa } from './placeSofa';
import { CM_PER_METER } from './pose';

const SIDE_ORDER: Side[] = ['left', 'right', 'front', 'back'];

const DELIVERY_CAVEAT = 'Stairs, elevators and turns in hallways are not checked.';

export type FactRow = { label: string; value: string; isProblem?: boolean };

const getClearanceCm = ({ fit }: PlacedSofa, side: Side): number | null => {
    const clearance = fit.clearances.find((candidate) => candidate.side === side);
    return clearance ? Math.max(0, Math.round(clearance.distanceM * CM_PER_METER)) : null;
};

export const isFitAndDeliveryPossible = ({ fit, delivery }: PlacedSofa): boolean =>
    fit.status === 'fits' && delivery.doors.every(({ isPassable }) => isPassable);

/** The answer to "Does it fit?" in one sentence. */
export const describeFit = (placedSofa: PlacedSofa, unitSystem: UnitSystem): string => {
    const { scan, fit, delivery } = placedSofa;
    const roomName = isolateDirection(scan.name);
    if (fit.status === 'crossesWall') return `Crosses a wall in ${roomName}`;
    if (fit.status === 'outside') return `Stands outside ${roomName}`;
    if (fit.status === 'blocksDoor') return `Blocks a door in ${roomName}`;

    const narrowDoorNames = delivery.doors.filter(({ isPassable }) => !isPassable).map(({ name }) => name);
    if (narrowDoorNames.length > 0) return `Fits ${roomName}, but not through ${narrowDoorNames.join(', ')}`;

    const leftCm = getClearanceCm(placedSofa, 'left');
    return leftCm && leftCm === getClearanceCm(placedSofa, 'right')
        ? `Fits ${roomName}, ${formatDimensions([leftCm], unitSystem)} clear each side`
        : `Fits ${roomName}`;
};

export const listClearanceRows = (placedSofa: PlacedSofa, unitSystem: UnitSystem): FactRow[] =>
    SIDE_ORDER.flatMap((side) => {
        const clearanceCm = getClearanceCm(placedSofa, side);
        if (clearanceCm === null) return [];
        const value = clearanceCm === 0 ? 'Against the wall' : formatDimensions([clearanceCm], unitSystem);
        return [{ label: capitalize(side), value }];
    });

export const listDoorRows = ({ doors }: DeliveryCheck, unitSystem: UnitSystem): FactRow[] =>
    doors.map(({ name, widthCm, heightCm, isPassable }) => ({
        label: `${name} · ${formatDimensions([widthCm, heightCm], unitSystem)}`,
        value: isPassable ? 'Passes' : 'Too small',
        isProblem: !isPassable,
    }));

export const describeDelivery = (
    { moduleName, crossSectionCm, doors }: DeliveryCheck,
    unitSystem: UnitSystem,
): string =>
    [
        `The largest module, ${moduleName}, needs an opening of ${formatDimensions(crossSectionCm, unitSystem)}.`,
        ...(doors.length === 0 ? ['This scan has no doors.'] : []),
        DELIVERY_CAVEAT,
    ].join(' ');
