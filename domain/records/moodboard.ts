import { z } from 'zod';

import { COLLAGE_COLUMN_COUNT, MAX_COLLAGE_ROW_SPAN } from '../moodboards/limits';
import { idSchema, timestampSchema, workspaceFields } from './fields';
import { storedImageSchema } from './storedImage';

const hexColorSchema = z.string().regex(/^#[0-9A-F]{6}$/);

const itemFields = { id: idSchema, label: z.string() };

/** The board's own copy of an image, and its main colors. */
export const moodboardImageSchema = z.object({
    image: storedImageSchema,
    palette: z.array(hexColorSchema),
    /** Set when the image shows a scan. It cannot be a reference, whose consent does not cover scans. */
    isFromScan: z.literal(true).exactOptional(),
});

const collageItemSchema = moodboardImageSchema.extend({
    ...itemFields,
    type: z.enum(['image', 'material']),
    /** The catalog item that the image was copied from, if any. */
    ref: idSchema.nullable(),
    columnSpan: z.int().min(1).max(COLLAGE_COLUMN_COUNT),
    rowSpan: z.int().min(1).max(MAX_COLLAGE_ROW_SPAN),
});

const productItemSchema = moodboardImageSchema.extend({
    ...itemFields,
    type: z.literal('product'),
    /** The catalog item's id. */
    ref: idSchema,
    /** Null when the catalog item has no image. */
    image: storedImageSchema.nullable(),
});

const colorItemSchema = z.object({ ...itemFields, type: z.literal('color'), ref: hexColorSchema });

const moodboardItemSchema = z.discriminatedUnion('type', [collageItemSchema, productItemSchema, colorItemSchema]);

export const slideLayoutSchema = z.enum(['title', 'image', 'pair', 'grid', 'palette', 'products']);

const slideSchema = z.object({
    id: idSchema,
    layout: slideLayoutSchema,
    title: z.string(),
    caption: z.string(),
    itemIds: z.array(idSchema),
});

/** What the editor changes and saves as one unit. */
export const moodboardContentSchema = z.object({ items: z.array(moodboardItemSchema), slides: z.array(slideSchema) });

export const moodboardSchema = moodboardContentSchema.extend({
    ...workspaceFields,
    title: z.string(),
    projectId: idSchema.nullable(),
    /** Counts the saves of `items` and `slides`. The rules accept only the next number. */
    revision: z.int().nonnegative(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    /** Total size of the master images stored for this board. Only the server writes it. */
    byteSize: z.int().default(0),
});

export type MoodboardImage = z.infer<typeof moodboardImageSchema>;
export type CollageItem = z.infer<typeof collageItemSchema>;
export type ProductItem = z.infer<typeof productItemSchema>;
export type ColorItem = z.infer<typeof colorItemSchema>;
export type MoodboardItem = z.infer<typeof moodboardItemSchema>;
export type MoodboardItemType = MoodboardItem['type'];
export type SlideLayout = z.infer<typeof slideLayoutSchema>;
export type Slide = z.infer<typeof slideSchema>;
export type MoodboardContent = z.infer<typeof moodboardContentSchema>;
export type Moodboard = z.infer<typeof moodboardSchema>;
