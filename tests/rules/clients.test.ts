import { assertFails } from '@firebase/rules-unit-testing';

import { testOwnedDocumentRules } from './ownedDocumentRules';

const { createAs, updateAs } = testOwnedDocumentRules({
    collectionName: 'clients',
    buildFields: () => ({ name: 'Hanna Lind', contact: null, notes: '' }),
    changes: { contact: 'hanna@example.com' },
});

test.each([
    ['a blank name', { name: ' ' }],
    ['an empty contact', { contact: '' }],
    ['a contact over 200 characters', { contact: 'a'.repeat(201) }],
])('a client cannot have %s', (_description, fields) => assertFails(createAs('owner', fields)));

test('the owner cannot write the server field isDeleting', () => assertFails(updateAs('owner', { isDeleting: true })));

test('notes cannot exceed 5,000 characters', () => assertFails(createAs('owner', { notes: 'a'.repeat(5001) })));

test('a client that is being deleted cannot be updated', () =>
    assertFails(updateAs('owner', {}, { isDeleting: true })));
