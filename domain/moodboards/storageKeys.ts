import { getWorkspacePrefix } from '../storageKeys';

export const getMoodboardPrefix = ({ workspaceId, id }: { workspaceId: string; id: string }): string =>
    `${getWorkspacePrefix(workspaceId)}moodboards/${id}/`;
