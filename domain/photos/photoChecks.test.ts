import { assertPhotoByteSize, detectPhotoFormat, getImportedSize } from './photoChecks';

const toBytes = (text) => Buffer.from(text, 'latin1');

test.each([
    ['jpeg', '\xff\xd8\xff\xe1'],
    ['png', '\x89PNG\r\n\x1a\n'],
    ['heic', '\0\0\0\x18ftypheic'],
    ['heic', '\0\0\0\nftypmif1'],
])('detects %s from the leading bytes', (format, header) => {
    expect(detectPhotoFormat(toBytes(header))).toBe(format);
});

test.each(['GIF89a', '%PDF-1.7', '\0\0\0\x1cftypavif', '\0\0\0\x18ftypmp42'])('refuses the header %j', (header) => {
    expect(() => detectPhotoFormat(toBytes(header))).toThrow(expect.objectContaining({ code: 'photo_unsupported' }));
});

test('reports an empty file as damaged', () => {
    expect(() => detectPhotoFormat(toBytes(''))).toThrow(expect.objectContaining({ code: 'image_unreadable' }));
});

test('accepts a file of exactly 25 MB', () => {
    expect(() => assertPhotoByteSize(25 * 1024 * 1024)).not.toThrow();
});

test.each([
    [4608, 1976, 4096, 1756],
    [6048, 8064, 3072, 4096],
    [150, 103, 150, 103],
    [20000, 1, 4096, 1],
])('imports %i x %i at %i x %i', (width, height, expectedWidth, expectedHeight) => {
    expect(getImportedSize({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});
