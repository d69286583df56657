import { BYTES_PER_MEGABYTE } from '../limits';

/** Above the 108 megapixels of large phone sensors. It bounds the memory that decoding one file takes. */
export const MAX_PHOTO_MEGAPIXELS = 120;
export const MAX_PHOTOS_PER_IMPORT = 50;
export const MAX_STORED_GIGABYTES = 20;
export const MAX_STORED_BYTES = MAX_STORED_GIGABYTES * 1024 * BYTES_PER_MEGABYTE;
