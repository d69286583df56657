import { chunk } from 'es-toolkit';
import { z } from 'zod';

/** Crockford's Base32, which leaves out the letters that are mistaken for digits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 60 bits. */
export const CODE_LENGTH = 12;
export const CODE_GROUP_LENGTH = 4;

const GROUPED_CODE_PATTERN = /\b[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}\b/g;

/** The code is last in the shared message, so the last match wins over a workspace name of the same shape. */
const normalizeCode = (text: string): string =>
    (text.match(GROUPED_CODE_PATTERN)?.at(-1) ?? text)
        .toUpperCase()
        .replace(/[^0-9A-Z]/g, '')
        .replace(/O/g, '0')
        .replace(/[IL]/g, '1');

/** Accepts a code in any case and spacing, or the whole shared message. Outputs the bare code. */
export const invitationCodeSchema = z
    .string()
    .transform(normalizeCode)
    .pipe(z.string().length(CODE_LENGTH, `Enter the ${CODE_LENGTH} letters and digits of your code.`));

export const formatInvitationCode = (code: string): string =>
    chunk([...code], CODE_GROUP_LENGTH)
        .map((characters) => characters.join(''))
        .join('-');
