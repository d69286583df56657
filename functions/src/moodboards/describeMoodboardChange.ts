import type { DescribeChange } from '../activity/createActivityTrigger';

/** Autosave writes every few seconds, so only a new board is an event. */
export const describeMoodboardChange: DescribeChange<'moodboards'> = (before, { id, title, projectId }) =>
    before === null ? { type: 'moodboard_created', targetId: id, targetName: title, projectId } : null;
