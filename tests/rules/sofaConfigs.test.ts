import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { armTypeSchema, moduleTypeSchema } from '@/domain/records/sofaConfig';
import { DEFAULT_DESIGN } from '@/domain/sofas/designEdits';
import { getDesignFields } from '@/domain/sofas/layOutSofa';
import { MAX_SOFA_MODULES } from '@/domain/sofas/limits';

import { OTHER_WORKSPACE_ID, seedDocument, WORKSPACE_ID } from '../support/rules';
import { testOwnedDocumentRules } from './ownedDocumentRules';

const PLACEMENT = { scanId: 'deleted-scan', story: 0, x: 2.7, y: 0.84, angleDeg: 90 };

const seedProject = async (fields = {}) =>
    (await seedDocument('projects', { workspaceId: WORKSPACE_ID, ownerId: 'admin', ...fields })).split('/')[1];

const { createAs, updateAs } = testOwnedDocumentRules({
    collectionName: 'sofaConfigs',
    buildFields: async () => ({ ...getDesignFields(DEFAULT_DESIGN), name: 'Sofa', projectId: await seedProject() }),
    changes: { finish: 'olive-velvet' },
});

test('a sofa keeps a placement whose scan no longer exists', () =>
    assertSucceeds(updateAs('owner', { placement: PLACEMENT })));

test('every module type is accepted', () => assertSucceeds(updateAs('owner', { modules: moduleTypeSchema.options })));

test.each(armTypeSchema.options)('the arm %s is accepted', (leftArm) => assertSucceeds(updateAs('owner', { leftArm })));

test('the maximum number of modules is accepted', () =>
    assertSucceeds(updateAs('owner', { modules: Array(MAX_SOFA_MODULES).fill('narrowSeat') })));

test.each([
    ['name', ' '],
    ['line', 'lineC'],
    ['modules', []],
    ['modules', ['bed']],
    ['modules', Array(MAX_SOFA_MODULES + 1).fill('narrowSeat')],
    ['rightArm', 'rolled'],
    ['finish', ''],
    ['finish', 'a'.repeat(61)],
    ['widthCm', 318.5],
    ['depthCm', 0],
    ['placement', { scanId: 'scan' }],
    ['placement', { ...PLACEMENT, scanId: 'scans/other' }],
    ['placement', { ...PLACEMENT, story: 0.5 }],
    ['placement', { ...PLACEMENT, angleDeg: 361 }],
    ['placement', { ...PLACEMENT, x: '2' }],
    ['placement', { ...PLACEMENT, y: NaN }],
    ['placement', { ...PLACEMENT, note: '' }],
])('%s cannot be %j', (fieldName, value) => assertFails(updateAs('owner', { [fieldName]: value })));

test('a sofa cannot be added to a project of another workspace', async () =>
    assertFails(createAs('owner', { projectId: await seedProject({ workspaceId: OTHER_WORKSPACE_ID }) })));

test('a sofa cannot be added to a project that is being deleted', async () =>
    assertFails(createAs('owner', { projectId: await seedProject({ isDeleting: true }) })));

test('a sofa cannot move to another project', async () =>
    assertFails(updateAs('owner', { projectId: await seedProject() })));
