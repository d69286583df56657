import type { Firestore } from 'firebase-admin/firestore';

import type { RecordFilters } from '@/domain/collections';
import type { MemberRemoval } from '@/domain/records/cleanup';

import { listRecords } from '../database/readRecords';
import { endActiveJobs } from '../jobs/endActiveJobs';
import { findSuccessor } from './findSuccessor';
import { transferDocuments } from './workspaceDocuments';

/** The successor can be removed during the transfer, so the documents move on until their owner is a member. */
const transferToSuccessor = async (firestore: Firestore, removal: MemberRemoval): Promise<void> => {
    const { workspaceId, userId } = removal;
    const members = await listRecords({ firestore }, 'memberships', { workspaceId });
    if (members.some((member) => member.userId === userId)) return;

    const successor = findSuccessor(members, { userId, preferredId: removal.successorId });
    if (successor === undefined) return;
    await transferDocuments(firestore, { workspaceId, userId, successorId: successor.userId });
    await transferToSuccessor(firestore, { ...removal, userId: successor.userId });
};

/** Refunds the removed member's active jobs and passes on their documents. Safe to repeat after an interruption. */
export const completeMemberRemoval = async (firestore: Firestore, removal: MemberRemoval): Promise<void> => {
    await endActiveJobs(firestore, { workspaceId: removal.workspaceId, ownerId: removal.userId });
    await transferToSuccessor(firestore, removal);
    await firestore.collection('memberRemovals').doc(removal.id).delete();
};

export const completeMemberRemovals = async (
    firestore: Firestore,
    filters: RecordFilters<'memberRemovals'>,
): Promise<void> => {
    for (const removal of await listRecords({ firestore }, 'memberRemovals', filters)) {
        await completeMemberRemoval(firestore, removal);
    }
};
