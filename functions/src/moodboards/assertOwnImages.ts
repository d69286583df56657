import { compact } from 'es-toolkit';

import { DomainError } from '@/domain/errors/DomainError';
import { getItemImage } from '@/domain/moodboards/items';
import { getMoodboardPrefix } from '@/domain/moodboards/storageKeys';
import type { Moodboard } from '@/domain/records/moodboard';
import { storageKeySchema } from '@/domain/storageKeys';

/** A device writes the keys inside `items`, so the server calls this before it reads the objects that they name. */
export const assertOwnImages = (moodboard: Moodboard): void => {
    const prefix = getMoodboardPrefix(moodboard);
    const foreignKey = compact(moodboard.items.map(getItemImage))
        .flatMap(({ storageKey, previewKey, thumbnailKey }) => [storageKey, previewKey, thumbnailKey])
        .find((key) => !key.startsWith(prefix) || !storageKeySchema.safeParse(key).success);
    if (foreignKey !== undefined) throw new DomainError('invalid_input', `key ${foreignKey} is not under ${prefix}`);
};
