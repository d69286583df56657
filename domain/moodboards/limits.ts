// firestore.rules repeats the first two limits. A board at both is about a tenth of Firestore's 1 MiB per document.
export const MAX_MOODBOARD_ITEMS = 60;
export const MAX_MOODBOARD_SLIDES = 30;
export const MAX_SLIDE_CAPTION_LENGTH = 240;

/** The collage has this many columns on every device, so that it keeps its composition. */
export const COLLAGE_COLUMN_COUNT = 3;
export const MAX_COLLAGE_ROW_SPAN = 3;
