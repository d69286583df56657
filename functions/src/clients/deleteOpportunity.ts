import { addActivityEvent } from '../activity/addActivityEvent';
import { deleteRecord, runTransaction } from '../database/writeRecords';
import { assertOwner, getMembership, getWorkspaceRecord } from '../operations/access';
import type { OperationHandler } from '../operations/types';

export const deleteOpportunity: OperationHandler<'deleteOpportunity'> = (
    { firestore, userId },
    { workspaceId, opportunityId: id },
) =>
    runTransaction(firestore, async (scope) => {
        const opportunity = await getWorkspaceRecord(scope, 'opportunities', { workspaceId, id });
        assertOwner(opportunity, userId);
        const actor = await getMembership(scope, { workspaceId, userId });
        deleteRecord(scope, 'opportunities', id);
        addActivityEvent(scope, { actor, type: 'opportunity_deleted', targetId: id, targetName: opportunity.title });
        return null;
    });
