import { z } from 'zod';

import { idSchema, timestampSchema, workspaceFields } from './fields';

export const activityEventTypeSchema = z.enum([
    'project_created',
    'project_renamed',
    'project_archived',
    'project_restored',
    'project_deleted',
    'photo_added',
    'photo_deleted',
    'generation_requested',
    'version_saved',
    'version_restored',
    'video_created',
    'video_deleted',
    'scan_added',
    'scan_renamed',
    'scan_deleted',
    'moodboard_created',
    'moodboard_deleted',
    'sofa_saved',
    'sofa_deleted',
    'client_created',
    'client_deleted',
    'opportunity_created',
    'opportunity_moved',
    'opportunity_deleted',
    'workspace_renamed',
    'member_joined',
    'member_removed',
    'member_left',
    'role_changed',
]);

export const activityEventSchema = z.object({
    ...workspaceFields,
    type: activityEventTypeSchema,
    actorId: idSchema,
    actorName: z.string(),
    targetId: z.string(),
    /** The target's name at the time; the project's name for a photo, job, version or video. */
    targetName: z.string(),
    /** What the sentence needs besides the target: a version number, a stage or a role. */
    detail: z.string().nullable(),
    projectId: idSchema.nullable(),
    createdAt: timestampSchema,
});

export type ActivityEventType = z.infer<typeof activityEventTypeSchema>;
export type ActivityEvent = z.infer<typeof activityEventSchema>;
