import { z } from 'zod';

import { idSchema, timestampSchema, workspaceFields } from './fields';

export const stageSchema = z.enum(['lead', 'proposal', 'won', 'lost']);

export const opportunitySchema = z.object({
    ...workspaceFields,
    title: z.string(),
    clientId: idSchema.nullable(),
    stage: stageSchema,
    /** In the minor unit of the workspace's currency, such as cents. */
    valueMinorUnits: z.int().nullable(),
    /** A calendar day, so that it is the same day in every time zone. */
    followUpDate: z.iso.date().nullable(),
    /** The project that was started from this opportunity. */
    projectId: idSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
});

export type Stage = z.infer<typeof stageSchema>;
export type Opportunity = z.infer<typeof opportunitySchema>;
