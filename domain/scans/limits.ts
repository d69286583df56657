import { BYTES_PER_MEGABYTE } from '../limits';

export const MAX_CAPTURE_BYTES = 50 * BYTES_PER_MEGABYTE;

// Together, these counts keep `roomData` below Firestore's 1 MiB document limit.
export const MAX_SCAN_WALLS = 500;
export const MAX_SCAN_OPENINGS = 500;
export const MAX_SCAN_OBJECTS = 1000;
export const MAX_SCAN_ROOMS = 60;
export const MAX_SCAN_FLOORS = 16;
export const MAX_ROOM_SECTIONS = 24;
export const MAX_FLOOR_CORNERS = 400;
export const MAX_WALL_CORNERS = 24;

export const MAX_SCAN_IDENTIFIER_LENGTH = 40;
/** Bounds every coordinate and dimension, so that no derived value overflows. */
export const MAX_SCAN_DISTANCE_M = 10_000;
