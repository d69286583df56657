import type { StoredImage } from '../records/storedImage';
import type { Version } from '../records/version';

const MAX_HEADING_LENGTH = 60;

export type Comparison = { before: StoredImage; after: StoredImage; beforeLabel: string; afterLabel: string };

export const getVersionName = ({ number }: Pick<Version, 'number'>): string => `Version ${number}`;

/** The note, or what stands in for it when the author wrote none. */
export const getVersionTitle = ({ note, prompt }: Version): string => note || prompt || 'No note';

/** The space as it was before any edit, as far as `version` records it. */
export const getBeforeImage = ({ originalImage, sourceImage }: Version): StoredImage => originalImage ?? sourceImage;

/** Sets `version` beside `otherVersion`, or beside its "Before" image when that is null. */
export const getComparison = (version: Version, otherVersion: Version | null): Comparison =>
    otherVersion === null
        ? { before: getBeforeImage(version), after: version.image, beforeLabel: 'Before', afterLabel: 'After' }
        : {
              before: otherVersion.image,
              after: version.image,
              beforeLabel: getVersionName(otherVersion),
              afterLabel: getVersionName(version),
          };

/** A longer note reads as a paragraph, which the heading font does not suit. */
export const isHeadingNote = (note: string): boolean => note !== '' && note.length <= MAX_HEADING_LENGTH;
