import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { MAX_MOODBOARD_ITEMS, MAX_MOODBOARD_SLIDES } from '@/domain/moodboards/limits';

import { buildColorItem, buildSlide } from '../support/moodboardBuilders';
import { OTHER_WORKSPACE_ID, seedDocument, WORKSPACE_ID } from '../support/rules';
import { testOwnedDocumentRules } from './ownedDocumentRules';

const { createAs, updateAs } = testOwnedDocumentRules({
    collectionName: 'moodboards',
    buildFields: () => ({ title: 'Warm minimal', projectId: null, items: [], slides: [], revision: 0 }),
    changes: { title: 'Cool minimal' },
    deviceClasses: ['web'],
});

const buildItems = (count) => Array.from({ length: count }, (_, index) => buildColorItem(`item-${index}`));
const buildSlides = (count) => Array.from({ length: count }, (_, index) => buildSlide(`slide-${index}`));

test('the owner saves a full board as the next revision', () =>
    assertSucceeds(
        updateAs('owner', {
            items: buildItems(MAX_MOODBOARD_ITEMS),
            slides: buildSlides(MAX_MOODBOARD_SLIDES),
            revision: 1,
        }),
    ));

test.each([4, 5, 7])('content cannot be saved as revision %i over revision 5', (revision) =>
    assertFails(updateAs('owner', { items: buildItems(1), revision }, { revision: 5 })),
);

test('slides cannot change without a new revision', () => assertFails(updateAs('owner', { slides: buildSlides(1) })));

test('a new board starts at revision 0', () => assertFails(createAs('owner', { revision: 1 })));

test('a board cannot exceed the item limit', () =>
    assertFails(updateAs('owner', { items: buildItems(MAX_MOODBOARD_ITEMS + 1), revision: 1 })));

test('a board cannot exceed the slide limit', () =>
    assertFails(updateAs('owner', { slides: buildSlides(MAX_MOODBOARD_SLIDES + 1), revision: 1 })));

test.each(['items', 'slides'])('%s must be a list', (fieldName) =>
    assertFails(updateAs('owner', { [fieldName]: 'none', revision: 1 })),
);

test('a title cannot be blank', () => assertFails(updateAs('owner', { title: '  ' })));

test('the owner cannot write the stored byte count', () =>
    assertFails(updateAs('owner', { byteSize: 0, revision: 1 })));

test('a board links to a project of its workspace', async () => {
    await seedDocument('projects', { workspaceId: WORKSPACE_ID }, 'own-project');
    await assertSucceeds(updateAs('owner', { projectId: 'own-project' }));
});

test('a board cannot link to a project of another workspace', async () => {
    await seedDocument('projects', { workspaceId: OTHER_WORKSPACE_ID }, 'foreign-project');
    await assertFails(updateAs('owner', { projectId: 'foreign-project' }));
});
