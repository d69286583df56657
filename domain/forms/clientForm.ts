import { z } from 'zod';

import { createTextSchema, nameSchema } from '../records/fields';

const MAX_CONTACT_LENGTH = 200;
const MAX_NOTES_LENGTH = 5000;

export const clientFormSchema = z.object({
    name: nameSchema,
    contact: createTextSchema(MAX_CONTACT_LENGTH),
    notes: createTextSchema(MAX_NOTES_LENGTH),
});
