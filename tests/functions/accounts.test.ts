import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';

import { connectAdmin } from '@/dev/stack/connectAdmin';
import { getUploadPrefix, getWorkspacePrefix } from '@/domain/storageKeys';
import { MAX_SIGN_IN_AGE_MINUTES } from '@/domain/teams/limits';
import { completeAccountDeletion } from '@/functions/src/accounts/completeAccountDeletion';
import { resumeCleanups } from '@/functions/src/cleanup/resumeCleanups';
import { findRecord, getRecord, listRecords } from '@/functions/src/database/readRecords';

import { handlerBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createJobOwner, queueImageJob, updateJob } from '../support/fixtures/jobs';
import { createPhoto, createProject } from '../support/fixtures/projects';
import { getRolesByUserId } from '../support/fixtures/teams';
import { runOperationAs } from '../support/runOperationAs';

const { auth, objectStore } = handlerBackend;

const createAuthUser = async (fields = {}) => {
    const { uid } = await auth.createUser({ email: `new.${randomUUID()}@example.com`, ...fields });
    return { backend: handlerBackend, userId: uid };
};

const initializeAs = (user, name = null) => runOperationAs(user, 'initializeAccount', { name });

const listMemberships = ({ userId }) => listRecords(handlerBackend, 'memberships', { userId });

const requestDeletionAs = (user, options = {}) =>
    runOperationAs(user, 'deleteAccount', {}, { deviceClass: 'phone', signedInAt: Date.now(), ...options });

/** The handlers' project has no triggers, so this also runs the trigger's handler. */
const deleteAs = async (user, options = {}) => {
    await requestDeletionAs(user, options);
    await completeAccountDeletion(user.backend, user.userId);
};

describe('initializeAccount', () => {
    test('creates a profile, a zero balance and a workspace with the user as admin', async () => {
        const user = await createAuthUser();

        await initializeAs(user, 'Maya Ruiz');

        const profile = await getRecord(handlerBackend, 'users', user.userId);
        expect(await listMemberships(user)).toMatchObject([
            { role: 'admin', memberName: 'Maya Ruiz', workspaceId: profile.lastWorkspaceId },
        ]);
        expect((await getRecord(handlerBackend, 'creditBalances', user.userId)).balance).toBe(0);
    });

    test.each([
        ['Maya Ruiz', "Maya's studio"],
        ['x'.repeat(120), `${'x'.repeat(40)}'s studio`],
    ])('names the first workspace after %s', async (name, expectedName) => {
        const user = await createAuthUser();

        await initializeAs(user, name);

        const [{ workspaceId }] = await listMemberships(user);
        expect((await getRecord(handlerBackend, 'workspaces', workspaceId)).name).toBe(expectedName);
    });

    test("falls back to the provider's display name", async () => {
        const user = await createAuthUser({ displayName: 'Jun Sato' });

        await initializeAs(user);

        expect((await getRecord(handlerBackend, 'users', user.userId)).name).toBe('Jun Sato');
    });

    test('creates one workspace for simultaneous calls', async () => {
        const user = await createAuthUser();

        await Promise.all([initializeAs(user), initializeAs(user)]);

        expect(await listMemberships(user)).toHaveLength(1);
    });

    test('gives a user who lost their last workspace a new one, and keeps their balance', async () => {
        const user = await createTeammate(await createAdmin(handlerBackend), { creditBalance: 4 });
        await runOperationAs(user, 'leaveWorkspace');

        await initializeAs(user);

        expect(await listMemberships(user)).toMatchObject([{ role: 'admin' }]);
        expect((await getRecord(handlerBackend, 'creditBalances', user.userId)).balance).toBe(4);
    });

    test('refuses a disabled user', async () => {
        await expect(initializeAs(await createAuthUser({ disabled: true }))).rejects.toMatchObject({
            code: 'account_disabled',
        });
    });
});

describe('deleteAccount', () => {
    test('refuses an old sign-in', async () => {
        const signedInAt = subMinutes(Date.now(), MAX_SIGN_IN_AGE_MINUTES).getTime();

        await expect(deleteAs(await createAdmin(handlerBackend), { signedInAt })).rejects.toMatchObject({
            code: 'recent_sign_in_required',
        });
    });

    test('has ended the sign-in and the memberships when it replies', async () => {
        const user = await createAdmin(handlerBackend);

        await requestDeletionAs(user);

        await expect(auth.getUser(user.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
        expect(await listMemberships(user)).toEqual([]);
    });

    test("replies without waiting for the user's documents to pass to an admin", async () => {
        const designer = await createTeammate(await createAdmin(handlerBackend));
        const project = await createProject(designer);

        await requestDeletionAs(designer);

        expect((await getRecord(handlerBackend, 'projects', project.id)).ownerId).toBe(designer.userId);
    });

    test("deletes the user's sign-in, profile, credits and uploads", async () => {
        const user = await createAdmin(handlerBackend, { creditBalance: 3 });
        const { userId } = user;
        await objectStore.write(`${getUploadPrefix(userId)}photo`, Buffer.from('bytes'), 'image/jpeg');

        await deleteAs(user);

        await expect(auth.getUser(userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
        expect(await findRecord(handlerBackend, 'users', userId)).toBeNull();
        expect(await findRecord(handlerBackend, 'creditBalances', userId)).toBeNull();
        expect(await listRecords(handlerBackend, 'creditLedger', { userId })).toEqual([]);
        expect(await objectStore.list(getUploadPrefix(userId))).toEqual([]);
    });

    test('deletes a workspace that only the user is in, with its documents and media', async () => {
        const user = await createAdmin(handlerBackend);
        const { workspaceId } = user;
        await createPhoto(user, await createProject(user));

        await deleteAs(user);

        expect(await findRecord(handlerBackend, 'workspaces', workspaceId)).toBeNull();
        expect(await listRecords(handlerBackend, 'projects', { workspaceId })).toEqual([]);
        expect(await listRecords(handlerBackend, 'assets', { workspaceId })).toEqual([]);
        expect(await objectStore.list(getWorkspacePrefix(workspaceId))).toEqual([]);
    });

    test('passes documents in a shared workspace to an admin', async () => {
        const admin = await createAdmin(handlerBackend);
        const designer = await createTeammate(admin);
        const project = await createProject(designer);

        await deleteAs(designer);

        expect((await getRecord(handlerBackend, 'projects', project.id)).ownerId).toBe(admin.userId);
    });

    test("makes a designer the admin and owner when the only admin's account is deleted", async () => {
        const admin = await createAdmin(handlerBackend);
        const viewer = await createTeammate(admin, { role: 'viewer' });
        const designer = await createTeammate(admin);

        await deleteAs(admin);

        expect(await getRolesByUserId(admin)).toEqual({ [viewer.userId]: 'viewer', [designer.userId]: 'admin' });
        expect((await getRecord(handlerBackend, 'workspaces', admin.workspaceId)).ownerId).toBe(designer.userId);
    });

    test('leaves no consent, and no refund of a queued job', async () => {
        const { owner, photo } = await createJobOwner(handlerBackend);
        await queueImageJob(owner, photo);

        await deleteAs(owner);

        expect(await listRecords(handlerBackend, 'consents', { userId: owner.userId })).toEqual([]);
        expect(await listRecords(handlerBackend, 'creditLedger', { userId: owner.userId })).toEqual([]);
    });

    test('changes nothing while a job of the user runs', async () => {
        const { owner, photo } = await createJobOwner(handlerBackend);
        await updateJob(owner, await queueImageJob(owner, photo), { status: 'running' });

        await expect(deleteAs(owner)).rejects.toMatchObject({ code: 'account_has_running_job' });
        expect(await listMemberships(owner)).toHaveLength(1);
    });

    test('succeeds when retried', async () => {
        const user = await createAdmin(handlerBackend);
        await deleteAs(user);

        await expect(requestDeletionAs(user)).resolves.toBeNull();
    });

    test('the schedule completes a deletion that was interrupted before the sign-in ended', async () => {
        const backend = { ...handlerBackend, ...connectAdmin('demo-lintel-account-deletion') };
        const user = await createAdmin(backend);
        const failingAuth = { deleteUser: () => Promise.reject(new Error('auth is unreachable')) };
        await expect(requestDeletionAs(user, { auth: failingAuth })).rejects.toThrow('auth is unreachable');

        await resumeCleanups(backend);

        await expect(backend.auth.getUser(user.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
        expect(await findRecord(backend, 'users', user.userId)).toBeNull();
    });

    test('the schedule completes an interrupted deletion', async () => {
        const backend = { ...handlerBackend, ...connectAdmin('demo-lintel-account-deletion') };
        const user = await createAdmin(backend);
        const failingStore = { ...objectStore, list: () => Promise.reject(new Error('store is unreachable')) };
        await requestDeletionAs(user);
        const completion = completeAccountDeletion({ ...backend, objectStore: failingStore }, user.userId);
        await expect(completion).rejects.toThrow('store is unreachable');

        await resumeCleanups(backend);

        expect(await findRecord(backend, 'workspaces', user.workspaceId)).toBeNull();
        expect(await findRecord(backend, 'users', user.userId)).toBeNull();
    });

    test.each(['initializeAccount', 'createWorkspace', 'setConsent', 'redeemInvitation'])(
        '%s refuses a deleted account',
        async (operation) => {
            const user = await createAdmin(handlerBackend);
            await deleteAs(user);
            const input = {
                id: randomUUID(),
                name: 'Atelier',
                currency: 'EUR',
                useType: 'image_generation',
                granted: false,
                code: '7K2M-9XQ4-B0R1',
            };

            await expect(runOperationAs(user, operation, input)).rejects.toMatchObject({ code: 'account_deleted' });
        },
    );
});
