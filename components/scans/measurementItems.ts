import { countBy, sumBy } from 'es-toolkit';

import type { UnitSystem } from '@/domain/records/user';
import {
    formatWallLength,
    getStories,
    getStoryName,
    measureWalls,
    nameRooms,
    type MeasuredWall,
    type NumberedOpening,
} from '@/domain/scans/measureScan';
import type { RoomData } from '@/domain/scans/roomData';
import { formatArea, formatLength } from '@/domain/units';
import { formatCount, joinDetails } from '@/util/text';

export type MeasurementRowItem = {
    kind: 'row';
    key: string;
    name: string;
    summary: string;
    value: string;
    /** The wall that pressing the row selects. */
    wallId?: string;
    /** Shown while that wall is selected. Only a wall's own row has them. */
    details?: { label: string; value: string }[];
    isFirst?: boolean;
    isLast?: boolean;
};

export type MeasurementItem = MeasurementRowItem | { kind: 'heading'; key: string; title: string };

const formatOpeningSize = ({ widthM, heightM }: NumberedOpening, unitSystem: UnitSystem): string =>
    `${formatLength(widthM, unitSystem)} × ${formatLength(heightM, unitSystem)}`;

const summarizeWall = ({ openings, netAreaM2 }: MeasuredWall, unitSystem: UnitSystem): string =>
    Object.entries(countBy(openings, ({ type }) => type))
        .map(([type, count]) => formatCount(count, type))
        .join(', ') || `${formatArea(netAreaM2, unitSystem)} to finish`;

const createWallRow = (wall: MeasuredWall, storyName: string | false, unitSystem: UnitSystem): MeasurementRowItem => ({
    kind: 'row',
    key: wall.name,
    name: wall.name,
    summary: joinDetails(storyName, wall.isApproximate && 'Curved', summarizeWall(wall, unitSystem)),
    value: formatWallLength(wall, unitSystem),
    wallId: wall.id,
    details: [
        {
            label: wall.profile.length > 0 ? 'Greatest height' : 'Height',
            value: formatLength(wall.heightM, unitSystem),
        },
        { label: 'Area less openings', value: formatArea(wall.netAreaM2, unitSystem) },
        ...wall.openings.map((opening) => ({ label: opening.name, value: formatOpeningSize(opening, unitSystem) })),
    ],
});

const createOpeningRow = (opening: NumberedOpening, unitSystem: UnitSystem): MeasurementRowItem => ({
    kind: 'row',
    key: opening.name,
    name: opening.name,
    summary: opening.wallName,
    value: formatOpeningSize(opening, unitSystem),
    wallId: opening.wallId,
});

const createGroup = (title: string | null, rows: MeasurementRowItem[]): MeasurementItem[] => [
    ...(title !== null && rows.length > 0 ? [{ kind: 'heading' as const, key: title, title }] : []),
    ...rows.map((row, index) => ({ ...row, isFirst: index === 0, isLast: index === rows.length - 1 })),
];

/** The measurement list, flattened for a virtualized list. */
export const listMeasurementItems = (roomData: RoomData, unitSystem: UnitSystem): MeasurementItem[] => {
    const walls = measureWalls(roomData);
    const hasSeveralStories = getStories(roomData).length > 1;
    const createAreaRow = (name: string, summary: string, areaM2: number): MeasurementRowItem => ({
        kind: 'row',
        key: name,
        name,
        summary,
        value: formatArea(areaM2, unitSystem),
    });

    const wallRows = walls.map((wall) =>
        createWallRow(wall, hasSeveralStories && getStoryName(wall.story), unitSystem),
    );
    const openingRows = walls.flatMap(({ openings }) =>
        openings.map((opening) => createOpeningRow(opening, unitSystem)),
    );
    const roomRows = nameRooms(roomData).map(({ name, story, areaM2 }) =>
        createAreaRow(name, hasSeveralStories ? getStoryName(story) : '', areaM2),
    );
    const wallAreaM2 = sumBy(walls, (wall) => wall.netAreaM2);
    return [
        ...createGroup(null, wallRows),
        ...createGroup('Paint and tile', [createAreaRow('All walls', 'One side, less openings', wallAreaM2)]),
        ...createGroup('Rooms', roomRows),
        ...createGroup('Doors, windows and openings', openingRows),
    ];
};
