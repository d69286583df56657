import { assertFails } from '@firebase/rules-unit-testing';

import { testOwnedDocumentRules } from './ownedDocumentRules';

const { createAs, updateAs } = testOwnedDocumentRules({
    collectionName: 'clients',
    buildFields: () => ({ name: 'Hanna Lind', contact: null, notes: '' }),
    changes: { contact: 'hanna@example.com' },
});

test('notes cannot exceed 5,000 characters', () => assertFails(createAs('owner', { notes: 'a'.repeat(5001) })));

test('a client that is being deleted cannot be updated', () =>
    assertFails(updateAs('owner', {}, { isDeleting: true })));
