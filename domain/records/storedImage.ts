import { z } from 'zod';

/** An image in the object store: the full-size master and its two smaller copies. */
export const storedImageSchema = z.object({
    storageKey: z.string(),
    previewKey: z.string(),
    thumbnailKey: z.string(),
    /** Base64 ThumbHash, drawn while the image loads. */
    placeholderHash: z.string(),
    width: z.int().positive(),
    height: z.int().positive(),
    /** Size of the object at `storageKey`. */
    byteSize: z.int().nonnegative(),
});

export type StoredImage = z.infer<typeof storedImageSchema>;
export type ImageVariant = 'thumbnail' | 'preview' | 'master';

const KEY_FIELDS = { thumbnail: 'thumbnailKey', preview: 'previewKey', master: 'storageKey' } as const;

export const getImageKey = (image: StoredImage, variant: ImageVariant): string => image[KEY_FIELDS[variant]];

/** Copies only the image fields out of a larger record such as an asset. */
export const pickStoredImage = (record: StoredImage): StoredImage => storedImageSchema.parse(record);
