import { compact } from 'es-toolkit';

import { isolateDirection } from '@/domain/isolateDirection';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';

const numberFormat = new Intl.NumberFormat('en-US');

export const formatNumber = (value: number): string => numberFormat.format(value);

/** "1 credit", "1,200 credits". */
export const formatCount = (count: number, singular: string, plural = `${singular}s`): string =>
    `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** "0.3 MB", "48 MB", "1.2 GB". */
export const formatByteSize = (byteSize: number): string => {
    const megabytes = Math.max(0.1, byteSize / BYTES_PER_MEGABYTE);
    if (megabytes >= 1000) return `${(megabytes / 1024).toFixed(1)} GB`;
    return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
};

/** Joins the parts of a subtitle with a middle dot, leaving out absent ones. */
export const joinDetails = (...parts: (string | null | undefined | false)[]): string =>
    compact(parts).map(isolateDirection).join(' · ');

/** Counts code points, so that it never splits the surrogate pair of an emoji. */
export const truncateText = (text: string, maxLength: number): string => {
    const characters = [...text];
    return characters.length <= maxLength
        ? text
        : `${characters
              .slice(0, maxLength - 1)
              .join('')
              .trimEnd()}…`;
};

/** Two Arabic letters would join into a word. */
const ARABIC_PAIR_PATTERN = /^([\u0600-\u06FF])([\u0600-\u06FF])$/;
const ZERO_WIDTH_NON_JOINER = '\u200C';

/** The first letters of the first two words: "FS" for "Ferrer & Sons". */
export const getInitials = (name: string): string =>
    (name.match(/[\p{L}\p{N}]\S*/gu) ?? [name])
        .slice(0, 2)
        .map((word) => [...word][0])
        .join('')
        .replace(ARABIC_PAIR_PATTERN, `$1${ZERO_WIDTH_NON_JOINER}$2`)
        .toUpperCase();
