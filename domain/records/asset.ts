import { z } from 'zod';

import { idSchema, projectChildFields, timestampSchema } from './fields';
import { storedImageSchema } from './storedImage';

export const assetKindSchema = z.enum(['photo', 'render', 'video']);

/** For a video, `storageKey` is the MP4, and the preview and thumbnail are its poster. */
export const assetSchema = storedImageSchema.extend({
    ...projectChildFields,
    kind: assetKindSchema,
    /** The scan that this image shows or derives from. Sending it to the processor needs `scan_processing` consent. */
    sourceScanId: idSchema.nullable(),
    durationSeconds: z.number().nullable(),
    createdAt: timestampSchema,
});

export type AssetKind = z.infer<typeof assetKindSchema>;
export type Asset = z.infer<typeof assetSchema>;
