import { z } from 'zod';

import { timestampSchema, workspaceFields } from './fields';

export const clientSchema = z.object({
    ...workspaceFields,
    name: z.string(),
    contact: z.string().nullable(),
    notes: z.string(),
    /** Only the server writes it, while it unlinks the client's projects and opportunities. */
    isDeleting: z.boolean().default(false),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
});

export type Client = z.infer<typeof clientSchema>;
