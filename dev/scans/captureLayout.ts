import type { OpeningType, SectionType } from '@/domain/scans/roomData';

/** Plan position in meters: x right, z down. */
export type Corner = [x: number, z: number];

type OpeningLayout = { type: OpeningType; center: Corner; widthM: number };

type ObjectLayout = {
    category: string;
    center: Corner;
    sizeM: [width: number, height: number, depth: number];
};

export type RoomLayout = { label: SectionType; outline: Corner[]; labelCenter: Corner };

/** A building as drawn. With several rooms it encodes as a `CapturedStructure`, with one as a `CapturedRoom`. */
export type CaptureLayout = {
    heightM: number;
    outline: Corner[];
    partitions: [start: Corner, end: Corner][];
    rooms: RoomLayout[];
    /** Each one goes into the wall that its center lies on. */
    openings: OpeningLayout[];
    objects: ObjectLayout[];
};

export const createRectangle = ([left, top]: Corner, [right, bottom]: Corner): Corner[] => [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
];

export const createRectangularRoom = (label: SectionType, topLeft: Corner, bottomRight: Corner): RoomLayout => ({
    label,
    outline: createRectangle(topLeft, bottomRight),
    labelCenter: [(topLeft[0] + bottomRight[0]) / 2, (topLeft[1] + bottomRight[1]) / 2],
});
