import { assertFails } from '@firebase/rules-unit-testing';

import {
    buildCreateFields,
    buildWriteTag,
    getFirestoreAs,
    OTHER_WORKSPACE_ID,
    seedDocument,
    USER_IDS,
    WORKSPACE_ID,
} from '../support/rules';

/** For each collection, the fields that a client would gain from forging. */
const FORGED_FIELDS = {
    accountDeletions: { isComplete: false },
    activityEvents: { type: 'project_created' },
    assets: { kind: 'render' },
    billingAccounts: { accountToken: 'token' },
    catalogItems: { name: 'Sofa' },
    catalogRevisions: { itemCount: 0 },
    consents: { granted: true },
    creditBalances: { balance: 1000 },
    creditLedger: { delta: 1000, reason: 'purchase' },
    featureFlags: { isEnabled: true },
    fileDeletions: { keys: ['workspaces/other/photo.jpg'] },
    generationJobs: { status: 'queued', creditsCost: 0 },
    invitationAttempts: { failureCount: 0 },
    invitations: { role: 'admin' },
    jobRequests: { marks: [] },
    memberRemovals: { successorId: 'viewer' },
    memberships: { role: 'admin' },
    scans: { status: 'synced' },
    shopLookResults: { items: [] },
    storeTransactions: { credits: 1000 },
    subscriptions: { expiresAt: new Date('2100-01-01') },
    versions: { number: 1 },
};

describe.each(Object.entries(FORGED_FIELDS))('%s', (collectionName, forgedFields) => {
    test.each(USER_IDS)('%s cannot create, update or delete a document in their own name', async (userId) => {
        const reference = getFirestoreAs(userId).doc(`${collectionName}/${userId}`);
        const ownFields = { ...buildCreateFields(userId), userId };

        await assertFails(reference.set({ ...ownFields, ...forgedFields }));
        await seedDocument(collectionName, ownFields, userId);
        await assertFails(reference.update({ ...buildWriteTag(), ...forgedFields }));
        await assertFails(reference.delete());
    });
});

test.each(['viewer', 'owner', 'admin'])("%s cannot change a viewer's role", (userId) =>
    assertFails(
        getFirestoreAs(userId)
            .doc(`memberships/${WORKSPACE_ID}_viewer`)
            .update({ ...buildWriteTag(), role: 'admin' }),
    ),
);

test('a user cannot add themselves to another workspace', () =>
    assertFails(
        getFirestoreAs('admin')
            .doc(`memberships/${OTHER_WORKSPACE_ID}_admin`)
            .set({ ...buildWriteTag(), workspaceId: OTHER_WORKSPACE_ID, userId: 'admin', role: 'viewer' }),
    ));
