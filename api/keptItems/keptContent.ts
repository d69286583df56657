import { compact } from 'es-toolkit';

import type { StoredImage } from '@/domain/records/storedImage';

/** What downloading an item's records found out about it. */
export type KeptContent = {
    name: string;
    cover: StoredImage | null;
    requiredKeys: string[];
    /** Media that belongs to a moodboard or the catalog. It may have been deleted there, so its absence is no failure. */
    optionalKeys: string[];
};

/** The keys of the two variants that screens draw. */
export const listDisplayKeys = (images: (StoredImage | null | undefined)[]): string[] =>
    compact(images).flatMap(({ thumbnailKey, previewKey }) => [thumbnailKey, previewKey]);
