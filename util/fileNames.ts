/** At four UTF-8 bytes each, this many characters stay under the 255-byte limit of a file name. */
const MAX_STEM_LENGTH = 60;

/** Turns a name that a user typed into a file name that every platform accepts. */
export const createFileName = (name: string, extension: string): string => {
    // On Android, expo-file-system passes square brackets unescaped to java.net.URI, which throws.
    const cleanName = name.replace(/[\s/\\:*?"<>|#%[\]\p{Cc}]+/gu, ' ').replace(/^[. ]+/, '');
    const stem = [...cleanName].slice(0, MAX_STEM_LENGTH).join('').trim();
    return `${stem || 'Lintel'}.${extension}`;
};
