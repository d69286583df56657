import { saveRecords } from '@/dev/seed/seedContext';
import { connectAdmin } from '@/dev/stack/connectAdmin';
import { resumeCleanups } from '@/functions/src/cleanup/resumeCleanups';
import { findRecord, getRecord, listRecords } from '@/functions/src/database/readRecords';

import { handlerBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createClient, createOpportunity } from '../support/fixtures/clients';
import { buildProject } from '../support/fixtures/projects';
import { runOperationAs } from '../support/runOperationAs';

test("deleting a client unlinks all 600 of a teammate's projects", async () => {
    const admin = await createAdmin(handlerBackend);
    const teammate = await createTeammate(admin);
    const { id: clientId } = await createClient(admin);
    const projects = Array.from({ length: 600 }, () => buildProject(teammate, { clientId }));
    await saveRecords(handlerBackend, 'projects', projects);

    await runOperationAs(admin, 'deleteClient', { clientId });

    const filters = { workspaceId: admin.workspaceId, clientId: null };
    expect(await listRecords(handlerBackend, 'projects', filters)).toHaveLength(600);
});

test('deleting a client keeps its opportunities, unlinked', async () => {
    const admin = await createAdmin(handlerBackend);
    const { id: clientId } = await createClient(admin);
    const opportunity = await createOpportunity(admin, { clientId });

    await runOperationAs(admin, 'deleteClient', { clientId });

    expect(await getRecord(handlerBackend, 'opportunities', opportunity.id)).toEqual({
        ...opportunity,
        clientId: null,
    });
});

test('an interrupted deletion finishes when it is repeated', async () => {
    const admin = await createAdmin(handlerBackend);
    const { id: clientId } = await createClient(admin, { isDeleting: true });

    await runOperationAs(admin, 'deleteClient', { clientId });

    expect(await findRecord(handlerBackend, 'clients', clientId)).toBeNull();
});

test('an interrupted deletion finishes on schedule', async () => {
    const backend = { ...handlerBackend, ...connectAdmin('demo-lintel-client-deletion') };
    const { id: clientId } = await createClient(await createAdmin(backend), { isDeleting: true });

    await resumeCleanups(backend);

    expect(await findRecord(backend, 'clients', clientId)).toBeNull();
});

test('the owner deletes an opportunity', async () => {
    const admin = await createAdmin(handlerBackend);
    const { id: opportunityId } = await createOpportunity(admin);

    await runOperationAs(admin, 'deleteOpportunity', { opportunityId });

    expect(await findRecord(handlerBackend, 'opportunities', opportunityId)).toBeNull();
});

describe.each([
    ['deleteClient', 'clientId', createClient],
    ['deleteOpportunity', 'opportunityId', createOpportunity],
])('%s', (operation, idField, createTarget) => {
    test('succeeds when it is repeated after a lost reply', async () => {
        const admin = await createAdmin(handlerBackend);
        const input = { [idField]: (await createTarget(admin)).id };
        await runOperationAs(admin, operation, input);

        await expect(runOperationAs(admin, operation, input)).resolves.toBeNull();
    });

    test("refuses another member's record, even for an admin", async () => {
        const admin = await createAdmin(handlerBackend);
        const { id } = await createTarget(await createTeammate(admin));

        await expect(runOperationAs(admin, operation, { [idField]: id })).rejects.toMatchObject({ code: 'not_owner' });
    });

    test('refuses an id from another workspace', async () => {
        const [admin, outsider] = await Promise.all([createAdmin(handlerBackend), createAdmin(handlerBackend)]);
        const { id } = await createTarget(admin);

        await expect(runOperationAs(outsider, operation, { [idField]: id })).rejects.toMatchObject({
            code: 'not_found',
        });
    });
});
