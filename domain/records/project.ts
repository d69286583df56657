import { z } from 'zod';

import { idSchema, timestampSchema, workspaceFields } from './fields';
import { storedImageSchema } from './storedImage';

const projectStatusSchema = z.enum(['active', 'archived']);

export const projectSchema = z.object({
    ...workspaceFields,
    name: z.string(),
    status: projectStatusSchema,
    clientId: idSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    // Only the server writes the remaining fields, so a new project does not have them yet.
    /** The cover that the owner chose. While it is null, `cover` follows the latest version or the first photo. */
    coverAssetId: idSchema.nullable().default(null),
    cover: storedImageSchema.nullable().default(null),
    latestVersionNumber: z.int().default(0),
    isDeleting: z.boolean().default(false),
});

export type ProjectStatus = z.infer<typeof projectStatusSchema>;
export type Project = z.infer<typeof projectSchema>;
