import type { Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

import type { StoredImage } from '@/domain/records/storedImage';

import { loadSharp } from './loadSharp';
import type { ObjectStore } from './ObjectStore';

const PREVIEW_SIDE_PX = 2048;
const THUMBNAIL_SIDE_PX = 800;
const PLACEHOLDER_SIDE_PX = 32;

type StoreImageOptions = {
    /** Ends with a slash. The three objects are written under it. */
    keyPrefix: string;
    /** An upright JPEG or PNG without metadata. It is stored unchanged. */
    masterBytes: Buffer;
};

const createJpegCopy = (source: Sharp, sidePx: number, quality: number): Promise<Buffer> =>
    source.clone().resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true }).jpeg({ quality }).toBuffer();

const createPlaceholderHash = async (bytes: Buffer): Promise<string> => {
    const sharp = await loadSharp();
    const { data, info } = await sharp(bytes)
        .resize(PLACEHOLDER_SIDE_PX, PLACEHOLDER_SIDE_PX, { fit: 'inside' })
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
};

/** Writes the preview and thumbnail of `source`, which may be pixels that the caller has already decoded. */
export const storeImageCopies = async (
    objectStore: ObjectStore,
    { keyPrefix, source }: { keyPrefix: string; source: Sharp },
): Promise<Pick<StoredImage, 'previewKey' | 'thumbnailKey' | 'placeholderHash'>> => {
    const [previewBytes, thumbnailBytes] = await Promise.all([
        createJpegCopy(source, PREVIEW_SIDE_PX, 85),
        createJpegCopy(source, THUMBNAIL_SIDE_PX, 74),
    ]);
    const previewKey = `${keyPrefix}preview.jpg`;
    const thumbnailKey = `${keyPrefix}thumbnail.jpg`;
    const [placeholderHash] = await Promise.all([
        createPlaceholderHash(thumbnailBytes),
        objectStore.write(previewKey, previewBytes, 'image/jpeg'),
        objectStore.write(thumbnailKey, thumbnailBytes, 'image/jpeg'),
    ]);
    return { previewKey, thumbnailKey, placeholderHash };
};

/** Writes a master image with its preview and thumbnail. */
export const storeImage = async (
    objectStore: ObjectStore,
    { keyPrefix, masterBytes }: StoreImageOptions,
): Promise<StoredImage> => {
    const source = (await loadSharp())(masterBytes);
    const { width, height, format } = await source.metadata();
    const storageKey = `${keyPrefix}master.${format === 'png' ? 'png' : 'jpg'}`;
    const copies = await storeImageCopies(objectStore, { keyPrefix, source });
    await objectStore.write(storageKey, masterBytes, `image/${format}`);
    return { ...copies, storageKey, width, height, byteSize: masterBytes.length };
};
