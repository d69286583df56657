import { BYTES_PER_MEGABYTE } from '../limits';

export const MAX_MODEL_BYTES = 50 * BYTES_PER_MEGABYTE;
