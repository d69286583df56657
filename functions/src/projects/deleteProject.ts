import { findRecord } from '../database/readRecords';
import { assertOwner } from '../operations/access';
import type { OperationHandler } from '../operations/types';
import { purgeProject } from './purgeProject';

/** Succeeds when the workspace has no such project, which is what a retry after a lost reply finds. */
export const deleteProject: OperationHandler<'deleteProject'> = async (context, { workspaceId, projectId }) => {
    const project = await findRecord(context, 'projects', projectId);
    if (project?.workspaceId !== workspaceId) return null;

    assertOwner(project, context.userId);
    await purgeProject(context, project);
    return null;
};
