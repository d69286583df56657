import { BYTES_PER_MEGABYTE } from '../limits';
import {
    MAX_CAPTURE_BYTES,
    MAX_FLOOR_CORNERS,
    MAX_SCAN_FLOORS,
    MAX_SCAN_OBJECTS,
    MAX_SCAN_OPENINGS,
    MAX_SCAN_ROOMS,
    MAX_SCAN_WALLS,
} from '../scans/limits';

export const CAPTURE_FILE_ERROR_MESSAGES = {
    capture_invalid: "This file can't be read as a room scan.",
    capture_has_no_walls: 'This scan has no walls. Scan again, moving slowly along each wall.',
    capture_too_large: `This scan is larger than ${MAX_CAPTURE_BYTES / BYTES_PER_MEGABYTE} MB. Scan fewer rooms at a time.`,
    capture_too_complex: `A scan can hold ${MAX_SCAN_ROOMS} rooms, ${MAX_SCAN_WALLS} walls, ${MAX_SCAN_OPENINGS} openings, ${MAX_SCAN_OBJECTS} pieces of furniture, ${MAX_SCAN_FLOORS} floors and ${MAX_FLOOR_CORNERS} corners per floor. Scan fewer rooms at a time.`,
} as const;
