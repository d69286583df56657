import { findRecord } from '@/functions/src/database/readRecords';
import { describeSofaChange } from '@/functions/src/sofas/describeSofaChange';

import { appBackend, handlerBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createProject } from '../support/fixtures/projects';
import { createSofa } from '../support/fixtures/sofas';
import { listActivityEvents } from '../support/fixtures/teams';
import { runOperationAs } from '../support/runOperationAs';
import { waitUntil } from '../support/waitUntil';

const deleteSofa = (user, { id }) => runOperationAs(user, 'deleteSofa', { sofaId: id });
const findSofa = ({ id }) => findRecord(handlerBackend, 'sofaConfigs', id);
const findEvent = async (user, type) => (await listActivityEvents(user)).find((event) => event.type === type);

let admin;

beforeEach(async () => {
    admin = await createAdmin(handlerBackend);
});

test('the owner deletes a sofa', async () => {
    const sofa = await createSofa(admin);

    await deleteSofa(admin, sofa);

    expect(await findSofa(sofa)).toBeNull();
});

test("a deletion's event links to the project", async () => {
    const sofa = await createSofa(admin);

    await deleteSofa(admin, sofa);

    expect(await findEvent(admin, 'sofa_deleted')).toMatchObject({ targetName: sofa.name, projectId: sofa.projectId });
});

test("an admin cannot delete a teammate's sofa", async () => {
    const sofa = await createSofa(await createTeammate(admin));

    await expect(deleteSofa(admin, sofa)).rejects.toMatchObject({ code: 'not_owner' });
});

test('a sofa of another workspace is not found', async () => {
    const sofa = await createSofa(await createAdmin(handlerBackend));

    await expect(deleteSofa(admin, sofa)).rejects.toMatchObject({ code: 'not_found' });
});

test("deleting a project removes a teammate's sofa in it", async () => {
    const { id: projectId } = await createProject(admin);
    const sofa = await createSofa(await createTeammate(admin), { projectId });

    await runOperationAs(admin, 'deleteProject', { projectId });

    expect(await findSofa(sofa)).toBeNull();
});

test('the trigger records a saved sofa', async () => {
    const owner = await createAdmin(appBackend);
    const { id, projectId } = await createSofa(owner);

    expect(await waitUntil(() => findEvent(owner, 'sofa_saved'))).toMatchObject({ targetId: id, projectId });
});

test.each([
    [{ finish: 'olive-velvet' }, 'sofa_saved'],
    [{ ownerId: 'successor' }, undefined],
])('the change %j has the event %s', async (changes, expectedType) => {
    const sofa = await createSofa(admin);

    expect(describeSofaChange(sofa, { ...sofa, ...changes })?.type).toBe(expectedType);
});
