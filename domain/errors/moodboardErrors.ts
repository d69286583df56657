import { MAX_MOODBOARD_ITEMS, MAX_MOODBOARD_SLIDES } from '../moodboards/limits';

export const MOODBOARD_ERROR_MESSAGES = {
    moodboard_full: `A board holds up to ${MAX_MOODBOARD_ITEMS} items. Remove some to add more.`,
    presentation_full: `A presentation holds up to ${MAX_MOODBOARD_SLIDES} slides. Remove some to add more.`,
    catalog_image_missing: 'This catalog item has no image.',
} as const;
