type WorkspaceScope = { userId: string; workspaceId: string };

export const SIGNED_IN_USER_PATH = 'signed-in-user.json';

/** Outlives sign-out. Only work that exists nowhere else belongs here: pending scans and drafts. */
export const getUserDirectory = (userId: string): string => `users/${userId}`;

/** Everything in it can be downloaded again. Removed at sign-out, and left out of iOS backups. */
export const getCacheDirectory = (userId: string): string => `${getUserDirectory(userId)}/cache`;

/** The cache directory that contains `path`, or null for a path outside every user's cache. */
export const findCacheDirectory = (path: string): string | null => {
    const [, userId = ''] = path.split('/');
    const cacheDirectory = getCacheDirectory(userId);
    return path.startsWith(`${cacheDirectory}/`) ? cacheDirectory : null;
};

export const getWorkspaceCachesDirectory = (userId: string): string => `${getCacheDirectory(userId)}/workspaces`;

/** Also removed when the user stops being a member. */
export const getWorkspaceCacheDirectory = ({ userId, workspaceId }: WorkspaceScope): string =>
    `${getWorkspaceCachesDirectory(userId)}/${workspaceId}`;

export const getKeptMediaDirectory = (scope: WorkspaceScope): string => `${getWorkspaceCacheDirectory(scope)}/media`;

/** Where media that the user keeps on the device is stored. The directory is flat, so one listing finds unused files. */
export const getKeptMediaPath = (scope: WorkspaceScope, storageKey: string): string =>
    `${getKeptMediaDirectory(scope)}/${storageKey.replaceAll('/', '~')}`;
