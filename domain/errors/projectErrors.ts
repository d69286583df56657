import { BYTES_PER_MEGABYTE, MAX_PHOTO_BYTES } from '../limits';
import { MAX_PHOTO_MEGAPIXELS, MAX_PHOTOS_PER_IMPORT, MAX_STORED_GIGABYTES } from '../photos/limits';

export const PROJECT_ERROR_MESSAGES = {
    photo_too_large: `This file is larger than ${MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE} MB.`,
    photo_too_many_pixels: `This image has more than ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
    photo_unsupported: "This file isn't a JPEG, PNG or HEIC image.",
    too_many_photos: `Choose up to ${MAX_PHOTOS_PER_IMPORT} photos at a time.`,
    storage_full: `You've used your ${MAX_STORED_GIGABYTES} GB of storage. Delete photos, videos or projects to make room.`,
    project_busy: 'A generation is running in this project. Delete it when that has finished.',
} as const;
