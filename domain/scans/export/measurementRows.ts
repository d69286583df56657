import { sumBy } from 'es-toolkit';

import { measureWalls, nameRooms } from '../measureScan';
import type { RoomData } from '../roomData';

export type MeasurementRow = {
    name: string;
    lengthM?: number;
    heightM?: number;
    sillM?: number;
    /** A wall's area is that of one side, less its openings. */
    areaM2?: number;
    note: string;
};

/** The measurement table of the PDF and the CSV: totals, rooms, then each wall followed by its openings. */
export const listMeasurementRows = (roomData: RoomData): MeasurementRow[] => {
    const walls = measureWalls(roomData);
    return [
        { name: 'Floor area', areaM2: roomData.floorAreaM2, note: roomData.isFloorAreaEstimated ? 'Estimate' : '' },
        { name: 'Wall area', areaM2: sumBy(walls, (wall) => wall.netAreaM2), note: 'One side, less openings' },
        ...nameRooms(roomData).map(({ name, areaM2 }) => ({ name, areaM2, note: 'Room' })),
        ...walls.flatMap(({ name, lengthM, heightM, netAreaM2, isApproximate, openings }) => [
            { name, lengthM, heightM, areaM2: netAreaM2, note: isApproximate ? 'Curved, approximate' : '' },
            ...openings.map((opening) => ({
                name: opening.name,
                lengthM: opening.widthM,
                heightM: opening.heightM,
                sillM: Math.max(0, opening.sillM),
                note: `In ${name.toLowerCase()}`,
            })),
        ]),
    ];
};
