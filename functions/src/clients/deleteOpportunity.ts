import { deleteOwnRecord } from '../operations/deleteOwnRecord';
import type { OperationHandler } from '../operations/types';

export const deleteOpportunity: OperationHandler<'deleteOpportunity'> = async (context, input) => {
    await deleteOwnRecord(context, 'opportunities', {
        workspaceId: input.workspaceId,
        id: input.opportunityId,
        describeDeletion: ({ title }) => ({ type: 'opportunity_deleted', targetName: title }),
    });
    return null;
};
