/** Hebrew, Arabic and the other right-to-left scripts, with their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Prepares a user's `text` for use inside an English line. Without this, right-to-left text reverses the line that it
 * starts, and pulls a number that follows it to its other side. Other text is returned unchanged.
 */
export const isolateDirection = (text: string): string =>
    RIGHT_TO_LEFT_PATTERN.test(text)
        ? LEFT_TO_RIGHT_MARK + FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
        : text;
