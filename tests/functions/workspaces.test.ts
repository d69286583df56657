import { randomUUID } from 'node:crypto';

import { MAX_WORKSPACES_PER_USER } from '@/domain/teams/limits';
import { getCreditBalance } from '@/functions/src/credits/ledger';
import { getRecord, listRecords } from '@/functions/src/database/readRecords';
import { runTransaction } from '@/functions/src/database/writeRecords';
import { completeMemberRemovals } from '@/functions/src/teams/completeMemberRemovals';
import { endMembership } from '@/functions/src/teams/endMembership';

import { handlerBackend } from '../support/backends';
import { addMembership, createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createJobOwner, getJob, queueImageJob } from '../support/fixtures/jobs';
import { addOwnedDocument, getRolesByUserId, listActivityEvents } from '../support/fixtures/teams';
import { runOperationAs } from '../support/runOperationAs';

const createTeam = async (role = 'designer') => {
    const admin = await createAdmin(handlerBackend);
    return { admin, teammate: await createTeammate(admin, { role }) };
};

const createWorkspaceAs = (user, id = randomUUID(), options = {}) =>
    runOperationAs(user, 'createWorkspace', { id, name: 'Atelier', currency: 'gbp' }, options);

const getOwnerId = async (reference) => (await reference.get()).get('ownerId');

const countAdmins = async (user) =>
    Object.values(await getRolesByUserId(user)).filter((role) => role === 'admin').length;

describe('createWorkspace', () => {
    test('makes its creator the owner and only admin, also when retried', async () => {
        const user = await createAdmin(handlerBackend);
        const workspaceId = randomUUID();

        await createWorkspaceAs(user, workspaceId);
        await createWorkspaceAs(user, workspaceId);

        expect(await getRecord(handlerBackend, 'workspaces', workspaceId)).toMatchObject({
            name: 'Atelier',
            currency: 'GBP',
            ownerId: user.userId,
        });
        expect(await getRolesByUserId({ ...user, workspaceId })).toEqual({ [user.userId]: 'admin' });
    });

    test("refuses the id of another user's workspace", async () => {
        const { admin, teammate } = await createTeam();

        await expect(createWorkspaceAs(teammate, admin.workspaceId)).rejects.toMatchObject({ code: 'not_owner' });
    });

    test('refuses a phone', async () => {
        const creation = createWorkspaceAs(await createAdmin(handlerBackend), randomUUID(), { deviceClass: 'phone' });

        await expect(creation).rejects.toMatchObject({ code: 'device_read_only' });
    });

    test('refuses a user at the workspace limit', async () => {
        const user = await createAdmin(handlerBackend);
        for (let count = 1; count < MAX_WORKSPACES_PER_USER; count += 1) {
            await addMembership(user, { workspaceId: randomUUID(), role: 'viewer' });
        }

        await expect(createWorkspaceAs(user)).rejects.toMatchObject({ code: 'workspace_limit' });
    });
});

describe('changeCurrency', () => {
    const getCurrency = async ({ workspaceId }) =>
        (await getRecord(handlerBackend, 'workspaces', workspaceId)).currency;

    test('changes the currency of a workspace with opportunities', async () => {
        const owner = await createAdmin(handlerBackend);
        await addOwnedDocument(owner, 'opportunities');

        await runOperationAs(owner, 'changeCurrency', { currency: 'gbp' });

        expect(await getCurrency(owner)).toBe('GBP');
    });

    test('accepts another number of decimals while there is no opportunity', async () => {
        const owner = await createAdmin(handlerBackend);

        await runOperationAs(owner, 'changeCurrency', { currency: 'JPY' });

        expect(await getCurrency(owner)).toBe('JPY');
    });

    test('refuses another number of decimals once there is an opportunity', async () => {
        const owner = await createAdmin(handlerBackend);
        await addOwnedDocument(owner, 'opportunities');

        await expect(runOperationAs(owner, 'changeCurrency', { currency: 'JPY' })).rejects.toMatchObject({
            code: 'currency_decimals_differ',
        });
    });

    test("refuses an admin who is not the workspace's owner", async () => {
        const { teammate } = await createTeam('admin');

        await expect(runOperationAs(teammate, 'changeCurrency', { currency: 'GBP' })).rejects.toMatchObject({
            code: 'not_owner',
        });
    });
});

describe.each(['createInvitation', 'revokeInvitation', 'changeMemberRole', 'removeMember'])('%s', (operation) => {
    const buildInput = ({ userId }) => ({ id: 'id', invitationId: 'id', memberId: userId, role: 'admin' });

    test('refuses a designer', async () => {
        const { teammate } = await createTeam();

        await expect(runOperationAs(teammate, operation, buildInput(teammate))).rejects.toMatchObject({
            code: 'permission_denied',
        });
    });

    test('refuses a phone', async () => {
        const { admin, teammate } = await createTeam();

        await expect(
            runOperationAs(admin, operation, buildInput(teammate), { deviceClass: 'phone' }),
        ).rejects.toMatchObject({ code: 'device_read_only' });
    });
});

describe('changeMemberRole', () => {
    test('changes the role and records it', async () => {
        const { admin, teammate } = await createTeam();

        await runOperationAs(admin, 'changeMemberRole', { memberId: teammate.userId, role: 'viewer' });

        expect((await getRolesByUserId(admin))[teammate.userId]).toBe('viewer');
        expect(await listActivityEvents(admin)).toMatchObject([{ type: 'role_changed', detail: 'viewer' }]);
    });

    test('passes the workspace on when its owner stops being an admin', async () => {
        const { admin, teammate } = await createTeam('admin');

        await runOperationAs(admin, 'changeMemberRole', { memberId: admin.userId, role: 'viewer' });

        expect((await getRecord(handlerBackend, 'workspaces', admin.workspaceId)).ownerId).toBe(teammate.userId);
    });
});

describe.each(['changeMemberRole', 'removeMember', 'leaveWorkspace'])('%s keeps an admin', (operation) => {
    test('when the last admin asks', async () => {
        const { admin } = await createTeam();

        await expect(
            runOperationAs(admin, operation, { memberId: admin.userId, role: 'viewer' }),
        ).rejects.toMatchObject({ code: 'last_admin' });
    });

    test('when two admins ask simultaneously', async () => {
        const { admin, teammate } = await createTeam('admin');

        await Promise.allSettled([
            runOperationAs(admin, operation, { memberId: teammate.userId, role: 'viewer' }),
            runOperationAs(teammate, operation, { memberId: admin.userId, role: 'viewer' }),
        ]);

        expect(await countAdmins(admin)).toBe(1);
    });
});

describe('removeMember', () => {
    test.each([
        'activityEvents',
        'assets',
        'clients',
        'moodboards',
        'opportunities',
        'projects',
        'scans',
        'shopLookResults',
        'sofaConfigs',
        'versions',
    ])("passes the member's %s to the admin who removes them", async (collectionName) => {
        const { admin: firstAdmin, teammate } = await createTeam();
        const admin = await createTeammate(firstAdmin, { role: 'admin' });
        const reference = await addOwnedDocument(teammate, collectionName);

        await runOperationAs(admin, 'removeMember', { memberId: teammate.userId });

        expect(await getOwnerId(reference)).toBe(admin.userId);
    });

    test('passes the workspace from its removed owner', async () => {
        const { admin, teammate } = await createTeam('admin');

        await runOperationAs(teammate, 'removeMember', { memberId: admin.userId });

        expect((await getRecord(handlerBackend, 'workspaces', admin.workspaceId)).ownerId).toBe(teammate.userId);
    });

    test("leaves the member's documents in other workspaces alone", async () => {
        const { admin, teammate } = await createTeam();
        const reference = await addOwnedDocument({ ...teammate, workspaceId: randomUUID() }, 'projects');

        await runOperationAs(admin, 'removeMember', { memberId: teammate.userId });

        expect(await getOwnerId(reference)).toBe(teammate.userId);
    });

    test("cancels and refunds the member's queued job, which keeps its owner", async () => {
        const { owner, photo } = await createJobOwner(handlerBackend, { creditBalance: 3 });
        const admin = await createTeammate(owner, { role: 'admin' });
        const jobId = await queueImageJob(owner, photo);

        await runOperationAs(admin, 'removeMember', { memberId: owner.userId });

        expect(await getJob(owner, jobId)).toMatchObject({ status: 'canceled', ownerId: owner.userId });
        expect(await getCreditBalance(handlerBackend, owner.userId)).toBe(3);
    });

    test('an interrupted removal passes documents to a remaining admin when the first successor has left', async () => {
        const { admin, teammate } = await createTeam();
        const successor = await createTeammate(admin, { role: 'admin' });
        const reference = await addOwnedDocument(teammate, 'projects');
        await runTransaction(handlerBackend.firestore, async (scope) => {
            const members = await listRecords(scope, 'memberships', { workspaceId: admin.workspaceId });
            await endMembership(scope, { members, member: teammate.membership, actor: successor.membership });
        });
        await runOperationAs(successor, 'leaveWorkspace');

        await completeMemberRemovals(handlerBackend.firestore, { workspaceId: admin.workspaceId });

        expect(await getOwnerId(reference)).toBe(admin.userId);
    });
});

describe('leaveWorkspace', () => {
    test("passes the member's documents to an admin", async () => {
        const { admin, teammate } = await createTeam();
        const reference = await addOwnedDocument(teammate, 'projects');

        await runOperationAs(teammate, 'leaveWorkspace');

        expect(await getOwnerId(reference)).toBe(admin.userId);
    });

    test('ends the membership and records one event, also when retried', async () => {
        const { admin, teammate } = await createTeam('viewer');

        await runOperationAs(teammate, 'leaveWorkspace');
        await runOperationAs(teammate, 'leaveWorkspace');

        expect(await getRolesByUserId(admin)).toEqual({ [admin.userId]: 'admin' });
        expect(await listActivityEvents(admin)).toMatchObject([{ type: 'member_left', actorName: teammate.name }]);
    });
});
