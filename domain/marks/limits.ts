export const MAX_MARK_COUNT = 300;
/** Over all marks. As JSON they then take about 200 KB at most, a fifth of Firestore's document limit. */
export const MAX_MARK_POINT_COUNT = 16_000;
