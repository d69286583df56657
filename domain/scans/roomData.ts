import { z } from 'zod';

import {
    MAX_FLOOR_CORNERS,
    MAX_ROOM_SECTIONS,
    MAX_SCAN_FLOORS,
    MAX_SCAN_IDENTIFIER_LENGTH,
    MAX_SCAN_OBJECTS,
    MAX_SCAN_OPENINGS,
    MAX_SCAN_ROOMS,
    MAX_SCAN_WALLS,
    MAX_WALL_CORNERS,
} from './limits';

const identifierSchema = z.string().max(MAX_SCAN_IDENTIFIER_LENGTH);
const sizeSchema = z.number().nonnegative();

/** An object and not a tuple, since Firestore cannot store an array inside an array. */
const pointSchema = z.object({ x: z.number(), y: z.number() });

/** `elevationM` is the height of the element's underside above the lowest wall's. */
const levelFields = { story: z.int(), elevationM: z.number() };

const wallSchema = z.object({
    ...levelFields,
    id: identifierSchema,
    start: pointSchema,
    end: pointSchema,
    lengthM: sizeSchema,
    /** The maximum height, where the ceiling slopes. */
    heightM: sizeSchema,
    /** The outline of a wall that is no rectangle: x from `start`, y up from the underside. Otherwise empty. */
    profile: z.array(pointSchema).max(MAX_WALL_CORNERS),
    /** True for a curved wall, which is stored as a straight one. */
    isApproximate: z.boolean(),
});

const openingSchema = z.object({
    type: z.enum(['door', 'window', 'opening']),
    wallId: identifierSchema,
    widthM: sizeSchema,
    heightM: sizeSchema,
    /** From the wall's `start` to the nearer edge of the opening. */
    offsetM: z.number(),
    sillM: z.number(),
});

const floorSchema = z.object({ ...levelFields, outline: z.array(pointSchema).max(MAX_FLOOR_CORNERS) });

export const sectionTypeSchema = z.enum(['livingRoom', 'diningRoom', 'kitchen', 'bedroom', 'bathroom', 'unidentified']);

/** One capture. It can span several sections, such as the kitchen and living room of an open plan. */
const roomSchema = z.object({
    story: z.int(),
    areaM2: sizeSchema,
    center: pointSchema,
    sections: z.array(z.object({ type: sectionTypeSchema, center: pointSchema })).max(MAX_ROOM_SECTIONS),
});

const objectSchema = z.object({
    ...levelFields,
    category: identifierSchema,
    center: pointSchema,
    /** Direction of the width axis, clockwise from +x. */
    angleRad: z.number(),
    widthM: sizeSchema,
    depthM: sizeSchema,
    heightM: sizeSchema,
});

/** Plan coordinates are meters from the top left corner, x right and y down, square to the main walls. */
export const roomDataSchema = z.object({
    walls: z.array(wallSchema).min(1).max(MAX_SCAN_WALLS),
    openings: z.array(openingSchema).max(MAX_SCAN_OPENINGS),
    floors: z.array(floorSchema).max(MAX_SCAN_FLOORS),
    rooms: z.array(roomSchema).max(MAX_SCAN_ROOMS),
    objects: z.array(objectSchema).max(MAX_SCAN_OBJECTS),
    floorAreaM2: sizeSchema,
    isFloorAreaEstimated: z.boolean(),
});

export type RoomData = z.infer<typeof roomDataSchema>;
export type Wall = z.infer<typeof wallSchema>;
export type Opening = z.infer<typeof openingSchema>;
export type OpeningType = Opening['type'];
export type Floor = z.infer<typeof floorSchema>;
export type Room = z.infer<typeof roomSchema>;
export type SectionType = z.infer<typeof sectionTypeSchema>;
export type RoomObject = z.infer<typeof objectSchema>;
