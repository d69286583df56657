import type { Firestore } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';

import { findRecord, listRecords } from '../database/readRecords';
import { runTransaction, updateRecord } from '../database/writeRecords';
import type { Dependencies } from '../dependencies';

/** Reads the current profile instead of the event's, because events can arrive out of order. */
const syncMemberNames = (firestore: Firestore, userId: string): Promise<void> =>
    runTransaction(firestore, async (scope) => {
        const profile = await findRecord(scope, 'users', userId);
        if (profile === null) return;
        for (const { id } of await listRecords(scope, 'memberships', { userId })) {
            updateRecord(scope, 'memberships', { id, memberName: profile.name });
        }
    });

export const createMemberNameTrigger = (getDependencies: () => Dependencies): ReturnType<typeof onDocumentUpdated> =>
    onDocumentUpdated<string>({ document: 'users/{id}', retry: true }, async ({ data }) => {
        if (data === undefined || data.before.get('name') === data.after.get('name')) return;
        await syncMemberNames(getDependencies().firestore, data.after.id);
    });
