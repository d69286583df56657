import { BYTES_PER_MEGABYTE } from '../limits';
import { MAX_MODEL_BYTES } from '../pendingScans/limits';

export const CAPTURE_ERROR_MESSAGES = {
    camera_denied: 'Lintel measures rooms with the camera. Allow camera access in Settings, then try again.',
    capture_failed: 'The scan stopped before a room was finished. Try again.',
    model_too_large: `This scan's 3D model is over the limit of ${MAX_MODEL_BYTES / BYTES_PER_MEGABYTE} MB.`,
    model_invalid: "This scan's 3D model is damaged.",
} as const;
