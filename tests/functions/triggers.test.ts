import { createActivityTriggers } from '@/functions/src/activity/createActivityTriggers';
import { getRecord } from '@/functions/src/database/readRecords';

import { appBackend, handlerBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createProject } from '../support/fixtures/projects';
import { listActivityEvents } from '../support/fixtures/teams';
import { runOperationAs } from '../support/runOperationAs';
import { waitUntil } from '../support/waitUntil';

const updateDocument = (path, changes) => appBackend.firestore.doc(path).update(changes);

const waitForEvent = (user, type) =>
    waitUntil(async () => (await listActivityEvents(user)).find((event) => event.type === type));

test('records a new project with its owner as the actor', async () => {
    const admin = await createAdmin(appBackend, { name: 'Maya Ruiz' });
    const project = await createProject(admin, { name: 'Loft' });

    expect(await waitForEvent(admin, 'project_created')).toMatchObject({
        actorName: 'Maya Ruiz',
        targetId: project.id,
        targetName: 'Loft',
    });
});

test.each([
    ['project_renamed', { name: 'Attic' }, { name: 'Loft' }, 'Attic'],
    ['project_archived', { status: 'active' }, { status: 'archived' }, null],
    ['project_restored', { status: 'archived' }, { status: 'active' }, null],
])('records %s', async (type, fields, changes, expectedDetail) => {
    const admin = await createAdmin(appBackend);
    const project = await createProject(admin, fields);

    await updateDocument(`projects/${project.id}`, changes);

    expect(await waitForEvent(admin, type)).toMatchObject({ targetName: 'Loft', detail: expectedDetail });
});

test('records a renamed workspace', async () => {
    const admin = await createAdmin(appBackend);

    await updateDocument(`workspaces/${admin.workspaceId}`, { name: 'Atelier' });

    expect(await waitForEvent(admin, 'workspace_renamed')).toMatchObject({ targetName: 'Atelier' });
});

test("copies a user's new name to their memberships", async () => {
    const admin = await createAdmin(appBackend);
    const getChangedName = async () => {
        const { memberName } = await getRecord(appBackend, 'memberships', admin.membership.id);
        return memberName !== admin.name && memberName;
    };

    await updateDocument(`users/${admin.userId}`, { name: 'Maya Ortega' });

    expect(await waitUntil(getChangedName)).toBe('Maya Ortega');
});

test("passes on a deleted account's documents after the reply", async () => {
    const admin = await createAdmin(appBackend);
    const designer = await createTeammate(admin);
    const project = await createProject(designer);

    await runOperationAs(designer, 'deleteAccount', {}, { signedInAt: Date.now() });

    await waitUntil(async () => (await getRecord(appBackend, 'accountDeletions', designer.userId)).isComplete);
    expect((await getRecord(appBackend, 'projects', project.id)).ownerId).toBe(admin.userId);
});

test('does not ask for a retry of an event whose document is invalid', async () => {
    const reference = await handlerBackend.firestore.collection('moodboards').add({ items: 'not a list' });
    const data = { before: { exists: false }, after: await reference.get() };
    const { recordMoodboardActivity } = createActivityTriggers(() => handlerBackend);

    await expect(recordMoodboardActivity.run({ data })).resolves.toBeUndefined();
});
