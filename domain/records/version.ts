import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '../limits';
import { createTextSchema, idSchema, projectChildFields, timestampSchema } from './fields';
import { storedImageSchema } from './storedImage';

export const versionNoteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const versionSchema = z.object({
    ...projectChildFields,
    number: z.int().positive(),
    assetId: idSchema,
    /** The asset's image, repeated so that the history needs no read per row. */
    image: storedImageSchema,
    /** The image that the render was made from. */
    sourceAssetId: idSchema,
    sourceImage: storedImageSchema,
    /** The photo that a chain of edits started from. Null when that is `sourceImage`, and in versions saved by 1.0.0. */
    originalImage: storedImageSchema.nullable().default(null),
    sourceScanId: idSchema.nullable(),
    parentVersionId: idSchema.nullable(),
    restoredFromNumber: z.int().nullable(),
    /** The job that holds the marks and options behind this version. */
    jobId: idSchema.nullable(),
    prompt: z.string(),
    note: z.string(),
    authorId: idSchema,
    authorName: z.string(),
    createdAt: timestampSchema,
});

export type Version = z.infer<typeof versionSchema>;
