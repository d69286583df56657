import { z } from 'zod';

import { getItemImage } from './moodboards/items';
import { idSchema } from './records/fields';
import type { Moodboard } from './records/moodboard';
import { storedImageSchema } from './records/storedImage';

/** Per workspace. Each kept item holds one listener while the app is open. */
export const MAX_KEPT_ITEM_COUNT = 30;

export const keptItemSchema = z.object({
    collectionName: z.enum(['projects', 'moodboards']),
    id: idSchema,
    name: z.string(),
    cover: storedImageSchema.nullable(),
    /** The media that the item needs, whether or not it has been downloaded yet. */
    storageKeys: z.array(z.string()),
    /** Total size of its media on the device. */
    byteSize: z.int(),
    isComplete: z.boolean(),
});

export type KeptItem = z.infer<typeof keptItemSchema>;
export type KeptItemReference = Pick<KeptItem, 'collectionName' | 'id'>;
export type KeptItemSummary = KeptItemReference & Pick<KeptItem, 'name' | 'cover'>;

/** The running or last download of an item. It exists only in memory. */
export type KeptItemTransfer = { fraction: number; error: Error | null };

export type KeepState =
    | { status: 'notKept' | 'paused' }
    | { status: 'downloading'; fraction: number }
    | { status: 'failed'; error: Error }
    | { status: 'kept'; byteSize: number };

export const isSameItem = (first: KeptItemReference, second: KeptItemReference): boolean =>
    first.collectionName === second.collectionName && first.id === second.id;

export const summarizeMoodboard = ({ id, title, items }: Moodboard): KeptItemSummary => ({
    collectionName: 'moodboards',
    id,
    name: title,
    cover: items.map(getItemImage).find((image) => image !== null) ?? null,
});

export const getKeepState = (
    item: KeptItem | undefined,
    { transfer, isOffline }: { transfer: KeptItemTransfer | undefined; isOffline: boolean },
): KeepState => {
    if (item === undefined) return { status: 'notKept' };
    if (item.isComplete) return { status: 'kept', byteSize: item.byteSize };
    if (isOffline) return { status: 'paused' };
    if (transfer?.error) return { status: 'failed', error: transfer.error };
    return { status: 'downloading', fraction: transfer?.fraction ?? 0 };
};
