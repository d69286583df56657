import { completeAccountDeletion } from '@/functions/src/accounts/completeAccountDeletion';

import { handlerBackend } from '../support/backends';
import { addMembership, createTeammate } from '../support/fixtures/accounts';
import {
    buildImageRequest,
    createJobOwner,
    getBalance,
    getJob,
    queueImageJob,
    queueVideoJob,
    runJob,
    updateJob,
} from '../support/fixtures/jobs';
import { createVersion } from '../support/fixtures/projects';
import { runOperationAs } from '../support/runOperationAs';

const INITIAL_BALANCE = 6;

let owner;
let admin;
let photo;

beforeEach(async () => {
    const useTypes = ['image_generation', 'video_generation'];
    ({ owner, photo } = await createJobOwner(handlerBackend, { creditBalance: INITIAL_BALANCE, useTypes }));
    admin = await createTeammate(owner, { role: 'admin' });
});

describe.each(['removeMember', 'changeMemberRole'])("when %s ends a member's right to edit", (operation) => {
    const revokeAccess = () => runOperationAs(admin, operation, { memberId: owner.userId, role: 'viewer' });

    test('their queued job is canceled and refunded', async () => {
        const jobId = await queueImageJob(owner, photo);

        await revokeAccess();

        expect((await getJob(owner, jobId)).status).toBe('canceled');
        expect(await getBalance(owner)).toBe(INITIAL_BALANCE);
    });

    test('their running job, whose result nobody could save, fails and is refunded', async () => {
        const editImage = async ({ image }) => {
            await revokeAccess();
            return image;
        };

        const job = await runJob(owner, await queueImageJob(owner, photo), { editImage });

        expect(job).toMatchObject({ status: 'failed', errorCode: 'job_access_lost' });
        expect(await getBalance(owner)).toBe(INITIAL_BALANCE);
    });

    test('their running video job sends no further clip', async () => {
        const renders = [await createVersion(owner, photo), await createVersion(owner, photo)];
        const generateClip = jest.fn(async () => {
            await revokeAccess();
            return Buffer.alloc(0);
        });

        await runJob(owner, await queueVideoJob(owner, renders), { generateClip });

        expect(generateClip).toHaveBeenCalledTimes(1);
    });
});

test('an admin who becomes a designer keeps their queued job', async () => {
    const jobId = await queueImageJob(owner, photo);

    await runOperationAs(admin, 'changeMemberRole', { memberId: owner.userId, role: 'designer' });

    expect((await getJob(owner, jobId)).status).toBe('queued');
});

test('a member who becomes a viewer during their request gets no job', async () => {
    const firestore = Object.create(handlerBackend.firestore);
    firestore.runTransaction = async (...transactionArguments) => {
        await addMembership(owner, { workspaceId: owner.workspaceId, role: 'viewer' });
        return handlerBackend.firestore.runTransaction(...transactionArguments);
    };

    await expect(
        runOperationAs(owner, 'createImageJobs', buildImageRequest(photo), { firestore }),
    ).rejects.toMatchObject({ code: 'permission_denied' });
});

test("deleting a workspace refunds a former member's running job", async () => {
    await updateJob(owner, await queueImageJob(owner, photo), { status: 'running' });
    await runOperationAs(admin, 'removeMember', { memberId: owner.userId });

    await runOperationAs(admin, 'deleteAccount', {}, { signedInAt: Date.now() });
    await completeAccountDeletion(handlerBackend, admin.userId);

    expect(await getBalance(owner)).toBe(INITIAL_BALANCE);
});
