import { addActivityEvent } from '../activity/addActivityEvent';
import { deleteRecord, runTransaction } from '../database/writeRecords';
import { assertOwner, getMembership, getWorkspaceRecord } from '../operations/access';
import type { OperationHandler } from '../operations/types';

export const deleteSofa: OperationHandler<'deleteSofa'> = ({ firestore, userId }, { workspaceId, sofaId: id }) =>
    runTransaction(firestore, async (scope) => {
        const sofa = await getWorkspaceRecord(scope, 'sofaConfigs', { workspaceId, id });
        assertOwner(sofa, userId);
        const actor = await getMembership(scope, { workspaceId, userId });
        deleteRecord(scope, 'sofaConfigs', id);
        addActivityEvent(scope, {
            actor,
            type: 'sofa_deleted',
            targetId: id,
            targetName: sofa.name,
            projectId: sofa.projectId,
        });
        return null;
    });
