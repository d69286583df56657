import { z } from 'zod';

import { idSchema, nameSchema } from '../records/fields';
import { moodboardImageSchema } from '../records/moodboard';
import { storageKeySchema } from '../storageKeys';
import type { OperationDefinitions } from './definition';

const moodboardInput = z.object({ workspaceId: idSchema, moodboardId: idSchema });

const imageSourceSchema = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('upload'), uploadKey: storageKeySchema }),
    z.object({ kind: z.literal('asset'), assetId: idSchema }),
    z.object({ kind: z.literal('catalog'), catalogItemId: idSchema }),
]);

export type MoodboardImageSource = z.infer<typeof imageSourceSchema>;

export const MOODBOARD_OPERATIONS = {
    /** Stores the board's own copy of an image, once per `imageId`. The editor then adds the item that shows it. */
    storeMoodboardImage: {
        permission: 'editMoodboards',
        input: moodboardInput.extend({ imageId: idSchema, source: imageSourceSchema }),
        output: moodboardImageSchema,
    },
    /** The caller owns the copy. A retry with the same `copyId` creates nothing twice. */
    duplicateMoodboard: {
        permission: 'editMoodboards',
        input: moodboardInput.extend({ copyId: idSchema, title: nameSchema }),
        output: z.null(),
    },
    deleteMoodboard: { permission: 'editMoodboards', input: moodboardInput, output: z.null() },
} satisfies OperationDefinitions;
