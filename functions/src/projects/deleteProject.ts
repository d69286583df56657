import { findOwnRecord } from '../operations/access';
import type { OperationHandler } from '../operations/types';
import { purgeProject } from './purgeProject';

export const deleteProject: OperationHandler<'deleteProject'> = async (context, { workspaceId, projectId }) => {
    const project = await findOwnRecord(context, 'projects', { workspaceId, id: projectId, userId: context.userId });
    if (project !== null) await purgeProject(context, project);
    return null;
};
