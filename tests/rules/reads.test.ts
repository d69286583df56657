import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { COLLECTION_NAMES } from '@/domain/collections';

import { getFirestoreAs, seedDocument, USER_IDS, WORKSPACE_ID } from '../support/rules';

const MEMBER_IDS = ['viewer', 'otherDesigner', 'owner', 'admin'];
const SIGNED_IN_IDS = ['outsider', ...MEMBER_IDS];

const MEMBER_READ_COLLECTIONS = [
    'activityEvents',
    'assets',
    'clients',
    'generationJobs',
    'jobRequests',
    'memberships',
    'moodboards',
    'opportunities',
    'projects',
    'sofaConfigs',
    'scans',
    'shopLookResults',
    'versions',
];

/** `filter` is the condition with which the app lists the collection. */
const COLLECTIONS = [
    ...MEMBER_READ_COLLECTIONS.map((name) => ({ name, readerIds: MEMBER_IDS, filter: ['workspaceId', WORKSPACE_ID] })),
    { name: 'workspaces', readerIds: MEMBER_IDS, id: WORKSPACE_ID },
    { name: 'invitations', readerIds: ['admin'], filter: ['workspaceId', WORKSPACE_ID] },
    { name: 'users', readerIds: ['owner'], id: 'owner' },
    { name: 'creditBalances', readerIds: ['owner'], id: 'owner' },
    { name: 'consents', readerIds: ['owner'], filter: ['userId', 'owner'] },
    { name: 'creditLedger', readerIds: ['owner'], filter: ['userId', 'owner'] },
    { name: 'subscriptions', readerIds: ['owner'], filter: ['userId', 'owner'] },
    { name: 'catalogItems', readerIds: SIGNED_IN_IDS },
    { name: 'catalogRevisions', readerIds: SIGNED_IN_IDS },
    { name: 'featureFlags', readerIds: SIGNED_IN_IDS },
    ...[
        'accountDeletions',
        'billingAccounts',
        'fileDeletions',
        'invitationAttempts',
        'memberRemovals',
        'storeTransactions',
    ].map((name) => ({ name, readerIds: [], id: 'owner' })),
];

test('the cases cover every collection', () => {
    expect(COLLECTIONS.map(({ name }) => name).sort()).toEqual([...COLLECTION_NAMES].sort());
});

describe.each(COLLECTIONS)('$name', ({ name, readerIds, id = 'document', filter }) => {
    const cases = USER_IDS.map((userId) => [userId, readerIds.includes(userId) ? 'can' : 'cannot']);
    const assertOutcome = (outcome, request) => (outcome === 'can' ? assertSucceeds(request) : assertFails(request));

    beforeAll(() => seedDocument(name, { workspaceId: WORKSPACE_ID, ownerId: 'owner', userId: 'owner' }, id));

    test.each(cases)('%s %s read a document', (userId, outcome) =>
        assertOutcome(outcome, getFirestoreAs(userId).doc(`${name}/${id}`).get()),
    );

    if (filter) {
        test.each(cases)('%s %s list with the filter', (userId, outcome) =>
            assertOutcome(outcome, getFirestoreAs(userId).collection(name).where(filter[0], '==', filter[1]).get()),
        );
    }

    if (readerIds !== SIGNED_IN_IDS) {
        test('an admin cannot list without a filter', () =>
            assertFails(getFirestoreAs('admin').collection(name).get()));
    }
});

test('a user lists their own memberships across workspaces', () =>
    assertSucceeds(getFirestoreAs('viewer').collection('memberships').where('userId', '==', 'viewer').get()));

test("a user cannot list a teammate's memberships across workspaces", () =>
    assertFails(getFirestoreAs('admin').collection('memberships').where('userId', '==', 'viewer').get()));

test('a signed-in user can tell that a project does not exist', () =>
    assertSucceeds(getFirestoreAs('viewer').doc('projects/missing').get()));

test('a signed-out user cannot tell that a project does not exist', () =>
    assertFails(getFirestoreAs('signedOut').doc('projects/missing').get()));
