import { z } from 'zod';

import { idSchema } from './fields';
import { storedImageSchema } from './storedImage';

/** A product, or a material such as a fabric, which has no dimensions. */
export const catalogItemSchema = z.object({
    id: idSchema,
    name: z.string(),
    /** `name` without case and accents. The catalog is ordered by it. */
    sortName: z.string(),
    category: z.string(),
    finishes: z.array(z.string()),
    widthCm: z.number().nullable(),
    depthCm: z.number().nullable(),
    heightCm: z.number().nullable(),
    /** The master key of each of `images`. */
    imageKeys: z.array(z.string()),
    images: z.array(storedImageSchema),
});

export const CATALOG_REVISION_ID = 'current';

/** Changes with every import that changes an item, which tells devices to fetch the catalog again. */
export const catalogRevisionSchema = z.object({ id: idSchema, revision: z.string() });

export type CatalogItem = z.infer<typeof catalogItemSchema>;
