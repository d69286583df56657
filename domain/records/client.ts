import { z } from 'zod';

import { timestampSchema, workspaceFields } from './fields';

export const clientSchema = z.object({
    ...workspaceFields,
    name: z.string(),
    contact: z.string().nullable(),
    notes: z.string(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
});

export type Client = z.infer<typeof clientSchema>;
