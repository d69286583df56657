import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { MAX_VALUE_MINOR_UNITS } from '@/domain/clients/money';

import { OTHER_WORKSPACE_ID, seedDocument, WORKSPACE_ID } from '../support/rules';
import { testOwnedDocumentRules } from './ownedDocumentRules';

const { updateAs } = testOwnedDocumentRules({
    collectionName: 'opportunities',
    buildFields: () => ({
        title: 'Garden studio',
        clientId: null,
        stage: 'lead',
        valueMinorUnits: null,
        followUpDate: null,
        projectId: null,
    }),
    changes: { stage: 'won' },
});

test('an opportunity takes a value and a follow-up date', () =>
    assertSucceeds(updateAs('owner', { valueMinorUnits: MAX_VALUE_MINOR_UNITS, followUpDate: '2027-01-14' })));

test.each([
    ['valueMinorUnits', 12.5],
    ['valueMinorUnits', -1],
    ['valueMinorUnits', MAX_VALUE_MINOR_UNITS + 1],
    ['title', ' '],
    ['stage', 'archived'],
    ['followUpDate', '14/01/2027'],
])('%s cannot be %s', (fieldName, value) => assertFails(updateAs('owner', { [fieldName]: value })));

test('an opportunity stays editable while it links to a client that no longer exists', () =>
    assertSucceeds(updateAs('owner', {}, { clientId: 'deleted-client' })));

test('an opportunity cannot link to a project of another workspace', async () => {
    await seedDocument('projects', { workspaceId: OTHER_WORKSPACE_ID }, 'foreign-project');
    await assertFails(updateAs('owner', { projectId: 'foreign-project' }));
});

test('an opportunity cannot link to a client that is being deleted', async () => {
    await seedDocument('clients', { workspaceId: WORKSPACE_ID, isDeleting: true }, 'departing-client');
    await assertFails(updateAs('owner', { clientId: 'departing-client' }));
});
