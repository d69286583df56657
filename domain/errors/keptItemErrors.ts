import { MAX_KEPT_ITEM_COUNT } from '../keptItems';

export const KEPT_ITEM_ERROR_MESSAGES = {
    too_many_kept_items: `You can keep up to ${MAX_KEPT_ITEM_COUNT} projects and moodboards on this device. Remove one first.`,
} as const;
