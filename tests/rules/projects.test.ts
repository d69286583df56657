import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { OTHER_WORKSPACE_ID, seedDocument, WORKSPACE_ID } from '../support/rules';
import { testOwnedDocumentRules } from './ownedDocumentRules';

const { createAs, updateAs } = testOwnedDocumentRules({
    collectionName: 'projects',
    buildFields: () => ({ name: 'Loft', status: 'active', clientId: null }),
    changes: { name: 'Attic' },
});

test('a name can have 120 characters', () => assertSucceeds(createAs('owner', { name: 'é'.repeat(120) })));

test.each([
    ['empty', ''],
    ['blank', '   '],
    ['121 characters long', 'a'.repeat(121)],
])('a name cannot be %s', (_description, name) => assertFails(createAs('owner', { name })));

test('a status must be active or archived', () => assertFails(updateAs('owner', { status: 'deleted' })));

test('a project links to a client of its workspace', async () => {
    await seedDocument('clients', { workspaceId: WORKSPACE_ID }, 'own-client');
    await assertSucceeds(updateAs('owner', { clientId: 'own-client' }));
});

test('a project cannot link to a client of another workspace', async () => {
    await seedDocument('clients', { workspaceId: OTHER_WORKSPACE_ID }, 'foreign-client');
    await assertFails(updateAs('owner', { clientId: 'foreign-client' }));
});

test.each([
    ['latestVersionNumber', 9],
    ['cover', {}],
    ['isDeleting', true],
])('the owner cannot write the server field %s', (fieldName, value) =>
    assertFails(updateAs('owner', { [fieldName]: value })),
);

test('a project that is being deleted cannot be updated', () =>
    assertFails(updateAs('owner', {}, { isDeleting: true })));
