export const MAX_VARIANT_COUNT = 4;
export const MAX_REFERENCE_COUNT = 3;
/** Queued and running jobs of one user, across workspaces. */
export const MAX_ACTIVE_JOB_COUNT = 20;

export const MIN_VIDEO_RENDER_COUNT = 2;
export const MAX_VIDEO_RENDER_COUNT = 10;
export const MIN_VIDEO_SECONDS = 5;
export const MAX_VIDEO_SECONDS = 30;
