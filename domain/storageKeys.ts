import { z } from 'zod';

/** Slash-separated segments. No segment starts with a dot, so a key cannot traverse out of its prefix. */
export const storageKeySchema = z
    .string()
    .max(400)
    .regex(/^[\w-][\w.-]*(\/[\w-][\w.-]*)+$/);

export const UPLOADS_PREFIX = 'uploads/';
export const CATALOG_PREFIX = 'catalog/';

export const getUploadPrefix = (userId: string): string => `${UPLOADS_PREFIX}${userId}/`;

export const getWorkspacePrefix = (workspaceId: string): string => `workspaces/${workspaceId}/`;

export const getProjectPrefix = ({ workspaceId, projectId }: { workspaceId: string; projectId: string }): string =>
    `${getWorkspacePrefix(workspaceId)}projects/${projectId}/`;

export const getWorkspaceIdOfKey = (storageKey: string): string | null =>
    /^workspaces\/([^/]+)\//.exec(storageKey)?.[1] ?? null;
