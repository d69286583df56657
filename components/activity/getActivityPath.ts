import { isDeviceAllowed, type DeviceClass } from '@/domain/permissions';
import type { ActivityEvent } from '@/domain/records/activityEvent';

/** The route that shows an event's target, or its project once the target is deleted. Null when there is neither. */
export const getActivityPath = (
    { type, targetId, projectId, detail }: ActivityEvent,
    deviceClass: DeviceClass,
): string | null => {
    const getProjectPath = (tab: string): string | null => projectId && `/projects/${projectId}?tab=${tab}`;
    const hasClientScreens = isDeviceAllowed(deviceClass, 'editContent');

    switch (type) {
        case 'project_created':
        case 'project_renamed':
        case 'project_archived':
        case 'project_restored':
            return `/projects/${targetId}`;
        case 'photo_added':
        case 'photo_deleted':
            return getProjectPath('images');
        case 'generation_requested':
            return detail === 'video' ? '/queue' : `/results/${targetId}`;
        case 'version_saved':
        case 'version_restored':
            return `/versions/${targetId}`;
        case 'video_created':
            return `/videos/${targetId}`;
        case 'video_deleted':
            return getProjectPath('videos');
        case 'scan_added':
        case 'scan_renamed':
            return `/scans/${targetId}`;
        case 'scan_deleted':
            return getProjectPath('scans');
        case 'moodboard_created':
            return `/moodboards/${targetId}`;
        case 'sofa_saved':
            return `/sofas/${targetId}`;
        case 'sofa_deleted':
            return getProjectPath('sofas');
        case 'client_created':
            return hasClientScreens ? `/clients/${targetId}` : null;
        case 'opportunity_created':
        case 'opportunity_moved':
            return hasClientScreens ? '/clients' : null;
        case 'workspace_renamed':
        case 'member_joined':
        case 'member_removed':
        case 'member_left':
        case 'role_changed':
            return '/workspaces';
        case 'project_deleted':
        case 'moodboard_deleted':
        case 'client_deleted':
        case 'opportunity_deleted':
            return null;
    }
};
