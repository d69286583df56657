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

const createJpegCopy = async (bytes: Buffer, sidePx: number, quality: number): Promise<Buffer> => {
    const sharp = await loadSharp();
    return sharp(bytes)
        .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality })
        .toBuffer();
};

const createPlaceholderHash = async (bytes: Buffer): Promise<string> => {
    const sharp = await loadSharp();
    const { data, info } = await sharp(bytes)
        .resize(PLACEHOLDER_SIDE_PX, PLACEHOLDER_SIDE_PX, { fit: 'inside' })
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
};

/** Writes a master image with its preview and thumbnail. */
export const storeImage = async (
    objectStore: ObjectStore,
    { keyPrefix, masterBytes }: StoreImageOptions,
): Promise<StoredImage> => {
    const sharp = await loadSharp();
    const [{ width, height, format }, previewBytes, thumbnailBytes] = await Promise.all([
        sharp(masterBytes).metadata(),
        createJpegCopy(masterBytes, PREVIEW_SIDE_PX, 85),
        createJpegCopy(masterBytes, THUMBNAIL_SIDE_PX, 74),
    ]);
    const storageKey = `${keyPrefix}master.${format === 'png' ? 'png' : 'jpg'}`;
    const previewKey = `${keyPrefix}preview.jpg`;
    const thumbnailKey = `${keyPrefix}thumbnail.jpg`;

    const [placeholderHash] = await Promise.all([
        createPlaceholderHash(thumbnailBytes),
        objectStore.write(storageKey, masterBytes, `image/${format}`),
        objectStore.write(previewKey, previewBytes, 'image/jpeg'),
        objectStore.write(thumbnailKey, thumbnailBytes, 'image/jpeg'),
    ]);
    return { storageKey, previewKey, thumbnailKey, placeholderHash, width, height, byteSize: masterBytes.length };
};
