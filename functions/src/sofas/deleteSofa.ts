import { deleteOwnRecord } from '../operations/deleteOwnRecord';
import type { OperationHandler } from '../operations/types';

export const deleteSofa: OperationHandler<'deleteSofa'> = async (context, { workspaceId, sofaId }) => {
    await deleteOwnRecord(context, 'sofaConfigs', {
        workspaceId,
        id: sofaId,
        describeDeletion: ({ name, projectId }) => ({ type: 'sofa_deleted', targetName: name, projectId }),
    });
    return null;
};
