export const MAX_MARK_COUNT = 300;
/** Over all marks. Firestore stores 8 bytes a number, so the points take at most 250 KB of a job's 1 MiB. */
export const MAX_MARK_POINT_COUNT = 16_000;
