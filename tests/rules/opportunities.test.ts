import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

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
    assertSucceeds(updateAs('owner', { valueMinorUnits: 1_250_050, followUpDate: '2027-01-14' })));

test.each([
    ['valueMinorUnits', 12.5],
    ['valueMinorUnits', -1],
    ['stage', 'archived'],
    ['followUpDate', '14/01/2027'],
])('%s cannot be %s', (fieldName, value) => assertFails(updateAs('owner', { [fieldName]: value })));

test('an opportunity cannot link to a project of another workspace', async () => {
    await seedDocument('projects', { workspaceId: OTHER_WORKSPACE_ID }, 'foreign-project');
    await assertFails(updateAs('owner', { projectId: 'foreign-project' }));
});

test('an opportunity cannot link to a client that is being deleted', async () => {
    await seedDocument('clients', { workspaceId: WORKSPACE_ID, isDeleting: true }, 'departing-client');
    await assertFails(updateAs('owner', { clientId: 'departing-client' }));
});
