import { DomainError } from '../errors/DomainError';
import { limitSize, type Size } from '../fitSize';
import { MAX_PHOTO_BYTES, MAX_PHOTO_SIDE_PX } from '../limits';
import { MAX_PHOTO_MEGAPIXELS } from './limits';

export type PhotoFormat = 'jpeg' | 'png' | 'heic';

export const PHOTO_HEADER_BYTE_COUNT = 12;

/** Matched against the first bytes as Latin-1 text. A HEIC file is an ISO media file with one of these brands. */
const SIGNATURES: [PhotoFormat, RegExp][] = [
    ['jpeg', /^\xff\xd8\xff/],
    ['png', /^\x89PNG/],
    ['heic', /^[^]{4}ftyp(hei[cxms]|hev[cxms]|mif1|msf1)/],
];

/** Reads the format from the content, since pickers and file names report it wrongly. */
export const detectPhotoFormat = (bytes: Uint8Array): PhotoFormat => {
    if (bytes.length === 0) throw new DomainError('image_unreadable', 'file is empty');

    const header = String.fromCharCode(...bytes.subarray(0, PHOTO_HEADER_BYTE_COUNT));
    const format = SIGNATURES.find(([, signature]) => signature.test(header))?.[0];
    if (format === undefined)
        throw new DomainError('photo_unsupported', 'header matches no JPEG, PNG or HEIC signature');
    return format;
};

export const assertPhotoByteSize = (byteSize: number): void => {
    if (byteSize > MAX_PHOTO_BYTES) {
        throw new DomainError('photo_too_large', `byteSize ${byteSize} exceeds ${MAX_PHOTO_BYTES}`);
    }
};

export const assertPhotoPixelCount = ({ width, height }: Size): void => {
    if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
        throw new DomainError('photo_too_many_pixels', `${width}x${height} exceeds ${MAX_PHOTO_MEGAPIXELS} megapixels`);
    }
};

/** Scales the longest side down to the limit, and never enlarges. */
export const getImportedSize = (size: Size): Size => limitSize(size, MAX_PHOTO_SIDE_PX);

/** A `catch` handler for a decoder: keeps a named cause, and reports anything else as a damaged file. */
export const throwUnreadableImage = (error: unknown): never => {
    if (error instanceof DomainError) throw error;
    throw new DomainError('image_unreadable', 'image could not be decoded', { cause: error });
};
