import type { StoredImage } from '@/domain/records/storedImage';

import type { ObjectStore } from '../../media/ObjectStore';
import { storeImageCopies } from '../../media/storeImage';
import { openRgb, type RgbImage } from './rgbImage';

const MASTER_FORMATS = {
    lossless: { extension: 'png', format: 'png', options: { compressionLevel: 2, adaptiveFiltering: true } },
    lossy: { extension: 'jpg', format: 'jpeg', options: { quality: 95, chromaSubsampling: '4:4:4' } },
} as const;

export const storeResult = async (
    objectStore: ObjectStore,
    { keyPrefix, image, isLossless }: { keyPrefix: string; image: RgbImage; isLossless: boolean },
): Promise<StoredImage> => {
    const { extension, format, options } = MASTER_FORMATS[isLossless ? 'lossless' : 'lossy'];
    const storageKey = `${keyPrefix}master.${extension}`;
    const writeMaster = async (): Promise<number> => {
        const bytes = await (await openRgb(image)).toFormat(format, options).toBuffer();
        await objectStore.write(storageKey, bytes, `image/${format}`);
        return bytes.length;
    };
    const [byteSize, copies] = await Promise.all([
        writeMaster(),
        storeImageCopies(objectStore, { keyPrefix, source: await openRgb(image) }),
    ]);
    return { ...copies, storageKey, byteSize, width: image.width, height: image.height };
};
