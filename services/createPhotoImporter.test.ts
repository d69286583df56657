import { getErrorMessage } from '@/domain/errors/DomainError';
import { MAX_PHOTO_BYTES } from '@/domain/limits';
import { MAX_PHOTOS_PER_IMPORT } from '@/domain/photos/limits';

import { createPhotoImporter } from './createPhotoImporter';

const pickPhotos = (sources) => createPhotoImporter(async () => sources).pickPhotos();

test('accepts a batch at the limit', async () => {
    expect(await pickPhotos(Array(MAX_PHOTOS_PER_IMPORT).fill({}))).toHaveLength(MAX_PHOTOS_PER_IMPORT);
});

test('refuses a larger batch, and names the limit', async () => {
    const message = await pickPhotos(Array(MAX_PHOTOS_PER_IMPORT + 1).fill({})).catch(getErrorMessage);

    expect(message).toBe('Choose up to 50 photos at a time.');
});

test('refuses a file over the size limit without reading it, and names the limit', async () => {
    const readHeader = jest.fn();
    const [photo] = await pickPhotos([{ byteSize: MAX_PHOTO_BYTES + 1, readHeader }]);

    expect(await photo.prepare().catch(getErrorMessage)).toBe('This file is larger than 25 MB.');
    expect(readHeader).not.toHaveBeenCalled();
});
