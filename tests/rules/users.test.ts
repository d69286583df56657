import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import {
    buildWriteTag,
    getFirestoreAs,
    OTHER_WORKSPACE_ID,
    seedDocument,
    USER_IDS,
    WORKSPACE_ID,
} from '../support/rules';

const PROFILE = { email: 'maya@example.com', name: 'Maya', unitSystem: 'metric', lastWorkspaceId: 'former-studio' };

const getProfileAs = (userId) => getFirestoreAs(userId).doc('users/owner');
const updateAs = (userId, changes) => getProfileAs(userId).update({ ...buildWriteTag('phone'), ...changes });

beforeEach(() => seedDocument('users', PROFILE, 'owner'));

test.each([{ name: 'Maya Ruiz' }, { unitSystem: 'imperial' }, { lastWorkspaceId: WORKSPACE_ID }])(
    'a user on a phone sets %j',
    (changes) => assertSucceeds(updateAs('owner', changes)),
);

test.each([
    { name: ' ' },
    { name: 'a'.repeat(121) },
    { unitSystem: 'cubits' },
    { lastWorkspaceId: OTHER_WORKSPACE_ID },
    { email: 'other@example.com' },
    { role: 'admin' },
    { balance: 1000 },
    { deviceClass: 'watch' },
])('a user cannot set %j', (changes) => assertFails(updateAs('owner', changes)));

test.each(USER_IDS.filter((userId) => userId !== 'owner'))("%s cannot update another user's profile", (userId) =>
    assertFails(updateAs(userId, { name: 'Renamed' })),
);

test('a user cannot create their profile', () =>
    assertFails(
        getFirestoreAs('viewer')
            .doc('users/viewer')
            .set({ ...PROFILE, ...buildWriteTag() }),
    ));

test('a user cannot delete their profile', () => assertFails(getProfileAs('owner').delete()));
