import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { buildWriteTag, getFirestoreAs, seedDocument, USER_IDS, WORKSPACE_ID } from '../support/rules';

const seedWorkspace = (ownerId) =>
    seedDocument('workspaces', { ownerId, name: 'Norte', currency: 'EUR' }, WORKSPACE_ID);

const updateAs = async (userId, changes = {}, ownerId = 'owner') =>
    getFirestoreAs(userId)
        .doc(await seedWorkspace(ownerId))
        .update({ ...buildWriteTag(), name: 'Atelier', ...changes });

test.each(['tablet', 'web'])('the owner renames from %s', (deviceClass) =>
    assertSucceeds(updateAs('owner', { deviceClass })),
);

test.each([
    { deviceClass: 'phone' },
    { name: '' },
    { name: 'a'.repeat(121) },
    { currency: 'USD' },
    { ownerId: 'admin' },
])('the owner cannot write %j', (changes) => assertFails(updateAs('owner', changes)));

test.each(USER_IDS.filter((userId) => userId !== 'owner'))("%s cannot rename another's workspace", (userId) =>
    assertFails(updateAs(userId)),
);

test('an admin cannot take over the workspace', () => assertFails(updateAs('admin', { ownerId: 'admin' })));

test.each(['viewer', 'outsider'])('%s cannot rename even as the recorded owner', (userId) =>
    assertFails(updateAs(userId, {}, userId)),
);

test.each(USER_IDS)('%s cannot create a workspace', (userId) =>
    assertFails(
        getFirestoreAs(userId)
            .collection('workspaces')
            .add({ ...buildWriteTag(), ownerId: userId, name: 'Atelier', currency: 'EUR' }),
    ),
);

test('the owner cannot delete the workspace', async () =>
    assertFails(
        getFirestoreAs('owner')
            .doc(await seedWorkspace('owner'))
            .delete(),
    ));
