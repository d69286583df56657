import { z } from 'zod';

import { idSchema, nameSchema } from '../records/fields';

export const projectFormSchema = z.object({ name: nameSchema, clientId: idSchema.nullable() });

export type ProjectFormValues = z.infer<typeof projectFormSchema>;
