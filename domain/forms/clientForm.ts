import { z } from 'zod';

import { nameSchema } from '../records/fields';

const MAX_CONTACT_LENGTH = 200;
const MAX_NOTES_LENGTH = 5000;

export const clientFormSchema = z.object({
    name: nameSchema,
    contact: z.string().trim().max(MAX_CONTACT_LENGTH, `Use ${MAX_CONTACT_LENGTH} characters or fewer.`),
    notes: z.string().trim().max(MAX_NOTES_LENGTH, `Use ${MAX_NOTES_LENGTH} characters or fewer.`),
});

export type ClientFormValues = z.infer<typeof clientFormSchema>;
