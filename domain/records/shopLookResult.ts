import { z } from 'zod';

import { projectChildFields, timestampSchema } from './fields';
import { storedImageSchema } from './storedImage';

const shopLookItemSchema = z.object({
    name: z.string(),
    retailer: z.string().nullable().default(null),
    /** The price when the result was saved, as the retailer displayed it. */
    priceText: z.string().nullable().default(null),
    image: storedImageSchema.nullable().default(null),
});

export const shopLookResultSchema = z.object({
    ...projectChildFields,
    /** The image in which the items were found. */
    image: storedImageSchema.nullable().default(null),
    items: z.array(shopLookItemSchema),
    savedAt: timestampSchema,
});

export type ShopLookResult = z.infer<typeof shopLookResultSchema>;
