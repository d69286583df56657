import sharp from 'sharp';

import { buildMarkedImage, createDamagedJpeg, createJpeg, findRedCorner } from '@/tests/support/fixtures/images';

import { normalizeImage } from './normalizeImage';

const readMetadata = async (bytes) => sharp(await normalizeImage(bytes)).metadata();

test.each([
    [1, 'top left'],
    [2, 'top right'],
    [3, 'bottom right'],
    [4, 'bottom left'],
    [5, 'top left'],
    [6, 'top right'],
    [7, 'bottom right'],
    [8, 'bottom left'],
])('turns EXIF orientation %i upright', async (orientation, expectedCorner) => {
    expect(await findRedCorner(await normalizeImage(await createJpeg({ orientation })))).toBe(expectedCorner);
});

test('limits the longest side of a large, rotated photo to 4096 pixels', async () => {
    const bytes = await createJpeg({ width: 6000, height: 3000, orientation: 6 });

    expect(await readMetadata(bytes)).toMatchObject({ width: 2048, height: 4096 });
});

test('never enlarges', async () => {
    expect(await readMetadata(await createJpeg({ width: 120, height: 80 }))).toMatchObject({ width: 120, height: 80 });
});

test('removes the location', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };

    expect((await readMetadata(await buildMarkedImage().withExif(exif).jpeg().toBuffer())).exif).toBeUndefined();
});

test('flattens transparency on white', async () => {
    const bytes = await sharp({ create: { width: 8, height: 8, channels: 4, background: '#00000000' } })
        .png()
        .toBuffer();

    const pixels = await sharp(await normalizeImage(bytes))
        .raw()
        .toBuffer();

    expect(Math.min(...pixels)).toBe(255);
});

test('refuses a JPEG that is cut short', async () => {
    await expect(normalizeImage(await createDamagedJpeg())).rejects.toMatchObject({ code: 'image_unreadable' });
});

test('refuses an image of another type', async () => {
    const bytes = await buildMarkedImage().webp().toBuffer();

    await expect(normalizeImage(bytes)).rejects.toMatchObject({ code: 'photo_unsupported' });
});

test('refuses more than 120 megapixels by the size in the header', async () => {
    const bytes = await buildMarkedImage().jpeg().toBuffer();
    const frameOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(12_000, frameOffset + 5);
    bytes.writeUInt16BE(12_000, frameOffset + 7);

    await expect(normalizeImage(bytes)).rejects.toMatchObject({ code: 'photo_too_many_pixels' });
});
