import { onDocumentWritten } from 'firebase-functions/v2/firestore';

import type { CollectionWith, RecordOf } from '@/domain/collections';

import { parseValidSnapshot } from '../database/readRecords';
import { runTransaction } from '../database/writeRecords';
import type { Dependencies } from '../dependencies';
import { findMembership } from '../operations/access';
import { addActivityEvent, type ActivityDescription } from './addActivityEvent';

type CollectionWithOwner = CollectionWith<{ ownerId: string }>;

export type ActivityTrigger = ReturnType<typeof onDocumentWritten>;

/** Returns null for a change that is not worth an event. `before` is null for a new record. */
export type DescribeChange<Name extends CollectionWithOwner> = (
    before: RecordOf<Name> | null,
    after: RecordOf<Name>,
) => ActivityDescription | null;

/** Records direct writes to `collectionName`. Only a record's owner can write it, so the owner is the actor. */
export const createActivityTrigger = <Name extends CollectionWithOwner>(
    getDependencies: () => Dependencies,
    collectionName: Name,
    describeChange: DescribeChange<Name>,
): ActivityTrigger =>
    onDocumentWritten<string>({ document: `${collectionName}/{id}`, retry: true }, async ({ id, time, data }) => {
        if (!data?.after.exists) return;

        // An invalid document is skipped, because a rejection would make the event retry for a day.
        const after = parseValidSnapshot(collectionName, data.after);
        const before = data.before.exists ? parseValidSnapshot(collectionName, data.before) : null;
        if (after === null || (data.before.exists && before === null)) return;

        const description = describeChange(before, after);
        if (description === null) return;

        const record: RecordOf<CollectionWithOwner> = after;
        const workspaceId = 'workspaceId' in record ? record.workspaceId : record.id;
        await runTransaction(getDependencies().firestore, async (scope) => {
            const actor = await findMembership(scope, { workspaceId, userId: record.ownerId });
            if (actor !== null) addActivityEvent(scope, { ...description, actor, id, createdAt: Date.parse(time) });
        });
    });
