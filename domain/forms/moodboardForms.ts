import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../limits';
import { parseHexColor } from '../moodboards/hexColors';
import { createTextSchema, idSchema, nameSchema } from '../records/fields';

export const moodboardFormSchema = z.object({ title: nameSchema, projectId: idSchema.nullable() });

export const colorFormSchema = z.object({
    code: z
        .string()
        .transform(parseHexColor)
        .pipe(z.string({ error: 'Enter a color code such as #A8552F.' })),
    label: createTextSchema(MAX_NAME_LENGTH),
});

export type ColorFormValues = z.infer<typeof colorFormSchema>;
