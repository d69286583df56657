import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { saveRecords } from '@/dev/seed/seedContext';
import { MAX_ACTIVE_JOB_COUNT } from '@/domain/jobs/limits';
import { pickStoredImage } from '@/domain/records/storedImage';

import { handlerBackend } from '../support/backends';
import { createTeammate } from '../support/fixtures/accounts';
import {
    buildImageRequest,
    createJobOwner,
    echoImage,
    getBalance,
    getLedgerDeltas,
    grantConsent,
    listJobs,
    queueImageJob,
    runJob,
} from '../support/fixtures/jobs';
import { createMoodboard } from '../support/fixtures/moodboards';
import { createPhoto, createProject } from '../support/fixtures/projects';
import { buildImageItem } from '../support/moodboardBuilders';
import { runOperationAs } from '../support/runOperationAs';

const createMaterialBoard = async (owner, photo) => {
    const board = await createMoodboard(owner);
    const input = { moodboardId: board.id, imageId: randomUUID(), source: { kind: 'asset', assetId: photo.id } };
    const storedImage = await runOperationAs(owner, 'storeMoodboardImage', input, { deviceClass: 'web' });
    const item = buildImageItem('velvet', { ...storedImage, type: 'material', label: 'Moss velvet' });
    await createMoodboard(owner, { ...board, items: [item] });
    return { type: 'moodboardItem', moodboardId: board.id, itemId: item.id };
};

test('charges and enqueues one job per variant', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend, { creditBalance: 5 });
    const jobQueue = { enqueue: jest.fn(async () => {}) };

    const request = buildImageRequest(photo, { variantCount: 3 });
    const { jobIds } = await runOperationAs(owner, 'createImageJobs', request, { jobQueue });

    expect(jobQueue.enqueue.mock.calls.flat()).toEqual(jobIds);
    expect(await getLedgerDeltas(owner)).toEqual([5, -1, -1, -1]);
});

test('queues no variant when the balance covers only some', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend, { creditBalance: 3 });

    await expect(queueImageJob(owner, photo, { variantCount: 4 })).rejects.toMatchObject({
        code: 'insufficient_credits',
    });
    expect(await listJobs(owner)).toEqual([]);
});

test('twenty simultaneous generations on a balance of 3 make exactly 3 jobs', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend, { creditBalance: 3 });

    const outcomes = await Promise.allSettled(range(20).map(() => queueImageJob(owner, photo)));

    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(17).fill('insufficient_credits'));
    expect(await listJobs(owner)).toHaveLength(3);
    expect(await getBalance(owner)).toBe(0);
});

test('a repeated request returns the same jobs and charges once', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend, { creditBalance: 2 });
    const request = buildImageRequest(photo, { variantCount: 2 });

    const first = await runOperationAs(owner, 'createImageJobs', request);

    expect(await runOperationAs(owner, 'createImageJobs', request)).toEqual(first);
    expect(await getLedgerDeltas(owner)).toEqual([2, -1, -1]);
});

test("refuses another user's request id", async () => {
    const { owner, photo } = await createJobOwner(handlerBackend);
    const teammate = await createTeammate(owner, { creditBalance: 1 });
    await grantConsent(teammate);
    const requestId = randomUUID();
    await queueImageJob(owner, photo, { requestId });

    await expect(queueImageJob(teammate, photo, { requestId })).rejects.toMatchObject({ code: 'invalid_input' });
});

test('ignores a cost that the device sends', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend, { creditBalance: 3 });

    await queueImageJob(owner, photo, { creditsCost: 0 });

    expect(await getBalance(owner)).toBe(2);
});

test('refuses a job past the active-job limit', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend, { creditBalance: MAX_ACTIVE_JOB_COUNT + 1 });
    for (let jobCount = 0; jobCount < MAX_ACTIVE_JOB_COUNT; jobCount += 4) {
        await queueImageJob(owner, photo, { variantCount: 4 });
    }

    await expect(queueImageJob(owner, photo)).rejects.toMatchObject({ code: 'too_many_active_jobs' });
});

test('refuses a phone', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend);

    await expect(
        runOperationAs(owner, 'createImageJobs', buildImageRequest(photo), { deviceClass: 'phone' }),
    ).rejects.toMatchObject({ code: 'device_read_only' });
});

test('refuses a viewer', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend);
    const viewer = await createTeammate(owner, { role: 'viewer', creditBalance: 1 });

    await expect(queueImageJob(viewer, photo)).rejects.toMatchObject({ code: 'permission_denied' });
});

test('refuses a project that is being deleted', async () => {
    const { owner } = await createJobOwner(handlerBackend);
    const photo = await createPhoto(owner, await createProject(owner, { isDeleting: true }));

    await expect(queueImageJob(owner, photo)).rejects.toMatchObject({ code: 'project_unavailable' });
});

test.each([
    ['an empty prompt', { prompt: '  ' }],
    ['a prompt of 1,001 characters', { prompt: 'a'.repeat(1001) }],
    ['five variants', { variantCount: 5 }],
    ['four references', { references: Array(4).fill({ type: 'catalogItem', catalogItemId: 'oak' }) }],
])('refuses %s', async (_description, fields) => {
    const { owner, photo } = await createJobOwner(handlerBackend);

    await expect(queueImageJob(owner, photo, fields)).rejects.toMatchObject({ code: 'invalid_input' });
});

test('refuses to keep the rest unchanged when the crop cuts off every mark', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend);
    const marks = [{ kind: 'brush', width: 20, coordinates: [20, 20, 20, 200] }];

    await expect(queueImageJob(owner, photo, { marks, aspect: '3:4', isRestUnchanged: true })).rejects.toMatchObject({
        code: 'mask_empty',
    });
});

test('refuses a source from another workspace', async () => {
    const [{ owner }, { photo }] = await Promise.all([createJobOwner(handlerBackend), createJobOwner(handlerBackend)]);

    await expect(queueImageJob(owner, photo)).rejects.toMatchObject({ code: 'not_found' });
});

test('refuses a reference from another workspace', async () => {
    const [{ owner, photo }, other] = await Promise.all([
        createJobOwner(handlerBackend),
        createJobOwner(handlerBackend),
    ]);
    const references = [await createMaterialBoard(other.owner, other.photo)];

    await expect(queueImageJob(owner, photo, { references })).rejects.toMatchObject({ code: 'not_found' });
});

test('sends the name and picture of a catalog item and of a moodboard material', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend);
    const dimensions = { widthCm: null, depthCm: null, heightCm: null };
    const item = { id: randomUUID(), name: 'Oak', sortName: 'oak', category: 'Wood', finishes: [], ...dimensions };
    await saveRecords(handlerBackend, 'catalogItems', [{ ...item, imageKeys: [], images: [pickStoredImage(photo)] }]);
    const references = [{ type: 'catalogItem', catalogItemId: item.id }, await createMaterialBoard(owner, photo)];
    const editImage = jest.fn(echoImage);

    await runJob(owner, await queueImageJob(owner, photo, { references }), { editImage });

    const picture = await handlerBackend.objectStore.read(photo.thumbnailKey);
    expect(editImage.mock.calls[0][0].references.map(({ name, image }) => [name, image.equals(picture)])).toEqual([
        ['Oak', true],
        ['Moss velvet', true],
    ]);
});
