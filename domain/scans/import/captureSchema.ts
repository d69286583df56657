import { z } from 'zod';

import {
    MAX_FLOOR_CORNERS,
    MAX_ROOM_SECTIONS,
    MAX_SCAN_DISTANCE_M,
    MAX_SCAN_FLOORS,
    MAX_SCAN_IDENTIFIER_LENGTH,
    MAX_SCAN_OBJECTS,
    MAX_SCAN_OPENINGS,
    MAX_SCAN_ROOMS,
    MAX_SCAN_WALLS,
    MAX_WALL_CORNERS,
} from '../limits';
import { sectionTypeSchema } from '../roomData';

type Vector3 = [x: number, y: number, z: number];

/** Column-major, local to world. */
type Matrix4 = [...Vector3, number, ...Vector3, number, ...Vector3, number, ...Vector3, number];

// One check per array, since a schema per element would dominate the import time.
const createNumberArraySchema = <Tuple extends number[]>(length: Tuple['length'], minimum: number) =>
    z.custom<Tuple>(
        (value) =>
            Array.isArray(value) &&
            value.length === length &&
            value.every((entry) => typeof entry === 'number' && entry >= minimum && entry <= MAX_SCAN_DISTANCE_M),
        `Expected ${length} numbers from ${minimum} to ${MAX_SCAN_DISTANCE_M}`,
    );

/** 32-bit rounding can leave a zero dimension slightly negative. */
const MIN_DIMENSION_M = -0.0001;

const vectorSchema = createNumberArraySchema<Vector3>(3, -MAX_SCAN_DISTANCE_M);

const createListSchema = <Item extends z.ZodType>(itemSchema: Item, maxLength: number) =>
    z
        .array(itemSchema)
        .max(maxLength)
        .nullish()
        .transform((items) => items ?? []);

const boxSchema = z.object({
    dimensions: createNumberArraySchema<Vector3>(3, MIN_DIMENSION_M),
    transform: createNumberArraySchema<Matrix4>(16, -MAX_SCAN_DISTANCE_M),
    story: z.int().catch(0),
});

const wallSchema = boxSchema.extend({
    identifier: z.string().refine((identifier) => identifier.length <= MAX_SCAN_IDENTIFIER_LENGTH),
    polygonCorners: createListSchema(vectorSchema, MAX_WALL_CORNERS).catch([]),
    curve: z.unknown().optional(),
});

const openingSchema = boxSchema.extend({ parentIdentifier: z.string().nullish() });

const floorSchema = boxSchema.extend({ polygonCorners: createListSchema(vectorSchema, MAX_FLOOR_CORNERS) });

const objectSchema = boxSchema.extend({ category: z.record(z.string(), z.unknown()).catch({}) });

const sectionSchema = z.object({ label: sectionTypeSchema.catch('unidentified'), center: vectorSchema });

const roomSchema = z.object({
    floors: createListSchema(floorSchema, MAX_SCAN_FLOORS),
    // Labels carry no measurement, so unreadable ones do not fail the import.
    sections: z
        .array(sectionSchema)
        .transform((sections) => sections.slice(0, MAX_ROOM_SECTIONS))
        .catch([]),
});

/** The parts of RoomPlan's `CapturedRoom` or `CapturedStructure` JSON that the app reads. */
export const captureSchema = roomSchema.extend({
    walls: z.array(wallSchema).max(MAX_SCAN_WALLS),
    doors: createListSchema(openingSchema, MAX_SCAN_OPENINGS),
    windows: createListSchema(openingSchema, MAX_SCAN_OPENINGS),
    openings: createListSchema(openingSchema, MAX_SCAN_OPENINGS),
    objects: createListSchema(objectSchema.nullable().catch(null), MAX_SCAN_OBJECTS),
    rooms: createListSchema(roomSchema, MAX_SCAN_ROOMS),
});

export type Capture = z.infer<typeof captureSchema>;
export type CapturedBox = z.infer<typeof boxSchema>;
export type CapturedWall = z.infer<typeof wallSchema>;
export type CapturedOpening = z.infer<typeof openingSchema>;
export type CapturedFloor = z.infer<typeof floorSchema>;
export type CapturedObject = z.infer<typeof objectSchema>;
export type CapturedRoom = z.infer<typeof roomSchema>;
