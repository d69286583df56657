import { z } from 'zod';

import { DomainError } from '../errors/DomainError';
import { captureSchema, type Capture } from './import/captureSchema';
import { deriveRoomData } from './import/deriveRoomData';
import { MAX_CAPTURE_BYTES, MAX_SCAN_OPENINGS } from './limits';
import type { RoomData } from './roomData';

const BYTE_ORDER_MARK = '\uFEFF';

const parseJson = (text: string): unknown => {
    try {
        return JSON.parse(text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text);
    } catch (error) {
        throw new DomainError('capture_invalid', `text is not JSON: ${String(error)}`, { cause: error });
    }
};

const validateCapture = (json: unknown): Capture => {
    const { data: capture, error } = captureSchema.safeParse(json);
    if (error) {
        const isOverLimit = error.issues.every((issue) => issue.code === 'too_big');
        const summary = z.prettifyError({ issues: error.issues.slice(0, 3) });
        throw new DomainError(isOverLimit ? 'capture_too_complex' : 'capture_invalid', summary);
    }
    if (capture.walls.length === 0) throw new DomainError('capture_has_no_walls', 'walls is empty');

    const openingCount = capture.doors.length + capture.windows.length + capture.openings.length;
    if (openingCount > MAX_SCAN_OPENINGS) {
        throw new DomainError('capture_too_complex', `openingCount ${openingCount} exceeds ${MAX_SCAN_OPENINGS}`);
    }
    return capture;
};

/** Derives `roomData` from the JSON of a RoomPlan `CapturedRoom` or `CapturedStructure`, or throws a `DomainError`. */
export const parseCapture = (text: string): RoomData => {
    // RoomPlan's JSON is ASCII, so its length is its size in bytes.
    if (text.length > MAX_CAPTURE_BYTES) {
        throw new DomainError('capture_too_large', `text.length ${text.length} exceeds ${MAX_CAPTURE_BYTES}`);
    }
    return deriveRoomData(validateCapture(parseJson(text)));
};
