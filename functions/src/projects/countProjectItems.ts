import { sum } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { buildQuery } from '../database/readRecords';
import { getWorkspaceRecord } from '../operations/access';
import type { OperationHandler } from '../operations/types';
import { COUNTED_COLLECTION_NAMES } from './childCollections';

const countItems = async (firestore: Firestore, filters: { projectId: string; ownerId?: string }): Promise<number> => {
    const snapshots = await Promise.all(
        COUNTED_COLLECTION_NAMES.map((name) => buildQuery(firestore, name, filters).count().get()),
    );
    return sum(snapshots.map((snapshot) => snapshot.data().count));
};

export const countProjectItems: OperationHandler<'countProjectItems'> = async (context, { workspaceId, projectId }) => {
    await getWorkspaceRecord(context, 'projects', { workspaceId, id: projectId });
    const [itemCount, ownItemCount] = await Promise.all([
        countItems(context.firestore, { projectId }),
        countItems(context.firestore, { projectId, ownerId: context.userId }),
    ]);
    return { itemCount, teammateItemCount: itemCount - ownItemCount };
};
