import type { StoredImage } from '@/domain/records/storedImage';

import { findRecord, type Reader } from '../database/readRecords';

/** The photo that the render `assetId` descends from. Resolves to null when the asset is itself a photo. */
export const findOriginalImage = async (reader: Reader, assetId: string): Promise<StoredImage | null> => {
    // A render and its version share one id.
    const version = await findRecord(reader, 'versions', assetId);
    if (version === null) return null;
    return version.originalImage ?? (await findOriginalImage(reader, version.sourceAssetId)) ?? version.sourceImage;
};
