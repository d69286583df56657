import { z } from 'zod';

import { marksSchema, type Mark } from '../marks/mark';
import { idSchema, projectChildFields } from './fields';
import { storedImageSchema } from './storedImage';

/** A device names a reference by id; the server finds its picture. */
export const referenceIdSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('catalogItem'), catalogItemId: idSchema }),
    z.object({ type: z.literal('moodboardItem'), moodboardId: idSchema, itemId: idSchema }),
]);

export const referenceSchema = z.object({ id: referenceIdSchema, name: z.string(), image: storedImageSchema });

/** The large part of an image request. It is kept apart from the jobs, so that listing them stays light. */
export const jobRequestSchema = z.object({
    ...projectChildFields,
    /** JSON text, because Firestore would index every coordinate of an array. */
    marksJson: z.string(),
    isRestUnchanged: z.boolean(),
    references: z.array(referenceSchema),
});

export type ReferenceId = z.infer<typeof referenceIdSchema>;
export type Reference = z.infer<typeof referenceSchema>;
export type JobRequest = z.infer<typeof jobRequestSchema>;

export const parseRequestMarks = ({ marksJson }: JobRequest): Mark[] => marksSchema.parse(JSON.parse(marksJson));
