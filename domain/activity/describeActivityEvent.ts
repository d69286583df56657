import { capitalize } from 'es-toolkit';

import type { ActivityEvent, ActivityEventType } from '../records/activityEvent';

/** Reads as `${actorName} ${action} ${subject}${suffix}`. Screens emphasize the actor and the subject. */
type ActivitySentence = { action: string; subject: string; suffix: string };

type SentenceParts = Pick<ActivitySentence, 'action'> & Partial<ActivitySentence>;

const describeVersion = (detail: string | null): string => (detail === null ? 'a version' : `version ${detail}`);

const SENTENCES: Record<ActivityEventType, (detail: string | null) => SentenceParts> = {
    project_created: () => ({ action: 'created the project' }),
    project_renamed: (formerName) => ({ action: `renamed ${formerName ?? 'a project'} to` }),
    project_archived: () => ({ action: 'archived' }),
    project_restored: () => ({ action: 'restored', suffix: ' from the archive' }),
    project_deleted: () => ({ action: 'deleted the project' }),
    photo_added: () => ({ action: 'added a photo to' }),
    photo_deleted: () => ({ action: 'deleted a photo from' }),
    generation_requested: (jobType) => ({ action: `started a ${jobType === 'video' ? 'video' : 'proposal'} for` }),
    version_saved: (number) => ({ action: `saved ${describeVersion(number)} of` }),
    version_restored: (number) => ({ action: `restored an earlier render as ${describeVersion(number)} of` }),
    video_created: () => ({ action: 'made a video of' }),
    video_deleted: () => ({ action: 'deleted a video from' }),
    scan_added: () => ({ action: 'added the scan' }),
    scan_renamed: () => ({ action: 'renamed a scan to' }),
    scan_deleted: () => ({ action: 'deleted the scan' }),
    moodboard_created: () => ({ action: 'created the moodboard' }),
    moodboard_deleted: () => ({ action: 'deleted the moodboard' }),
    sofa_saved: () => ({ action: 'saved the sofa' }),
    sofa_deleted: () => ({ action: 'deleted the sofa' }),
    client_created: () => ({ action: 'added the client' }),
    client_deleted: () => ({ action: 'deleted the client' }),
    opportunity_created: () => ({ action: 'added the opportunity' }),
    opportunity_moved: (stage) => ({ action: 'moved', suffix: ` to ${stage ? capitalize(stage) : 'another stage'}` }),
    opportunity_deleted: () => ({ action: 'deleted the opportunity' }),
    workspace_renamed: () => ({ action: 'renamed the workspace to' }),
    member_joined: (role) => ({ action: `joined the workspace${role ? ` as ${role}` : ''}`, subject: '' }),
    member_removed: () => ({ action: 'removed', suffix: ' from the workspace' }),
    member_left: () => ({ action: 'left the workspace', subject: '' }),
    role_changed: (role) => ({ action: 'changed the role of', suffix: role ? ` to ${role}` : '' }),
};

export const describeActivityEvent = ({ type, targetName, detail }: ActivityEvent): ActivitySentence => ({
    subject: targetName,
    suffix: '',
    ...SENTENCES[type](detail),
});

export const formatActivitySentence = (event: ActivityEvent): string => {
    const { action, subject, suffix } = describeActivityEvent(event);
    return `${event.actorName} ${action} ${subject}`.trimEnd() + suffix;
};
