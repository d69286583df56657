import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { getMoodboardPrefix } from '@/domain/moodboards/storageKeys';
import { MAX_STORED_BYTES } from '@/domain/photos/limits';
import { getUploadPrefix } from '@/domain/storageKeys';
import { findRecord, getRecord, listRecords } from '@/functions/src/database/readRecords';
import { resolveReference } from '@/functions/src/jobs/resolveReference';

import { handlerBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createMoodboard } from '../support/fixtures/moodboards';
import { createPhoto, createProject } from '../support/fixtures/projects';
import { buildImageItem } from '../support/moodboardBuilders';
import { runOperationAs } from '../support/runOperationAs';

const { objectStore } = handlerBackend;

const runOnWeb = (user, operation, input) => runOperationAs(user, operation, input, { deviceClass: 'web' });
const listBoardObjects = (moodboard) => objectStore.list(getMoodboardPrefix(moodboard));
const storeImageAs = (user, { id }, source) =>
    runOnWeb(user, 'storeMoodboardImage', { moodboardId: id, imageId: randomUUID(), source });

const duplicateAs = async (user, { id }, copyId = randomUUID()) => {
    await runOnWeb(user, 'duplicateMoodboard', { moodboardId: id, copyId, title: 'Copy' });
    return getRecord(handlerBackend, 'moodboards', copyId);
};

/** Three quarters red and one quarter blue. */
const createTwoColorPng = () =>
    sharp({ create: { width: 300, height: 200, channels: 3, background: '#FF0000' } })
        .extend({ right: 100, background: '#0000FF' })
        .png()
        .toBuffer();

const createUploadSource = async ({ userId }, bytes = null) => {
    const uploadKey = getUploadPrefix(userId) + randomUUID();
    await objectStore.write(uploadKey, bytes ?? (await createTwoColorPng()), 'image/png');
    return { kind: 'upload', uploadKey };
};

const createOwnerWithBoard = async (fields = {}) => {
    const owner = await createAdmin(handlerBackend);
    return { owner, moodboard: await createMoodboard(owner, fields) };
};

const createOwnerWithImage = async () => {
    const { owner, moodboard } = await createOwnerWithBoard();
    const storedImage = await storeImageAs(owner, moodboard, await createUploadSource(owner));
    const items = [buildImageItem('image', storedImage)];
    return { owner, moodboard: await createMoodboard(owner, { ...moodboard, items }) };
};

describe('storeMoodboardImage', () => {
    test("moves an upload under the board's prefix", async () => {
        const { owner, moodboard } = await createOwnerWithBoard();
        const source = await createUploadSource(owner);

        const { image } = await storeImageAs(owner, moodboard, source);

        expect((await listBoardObjects(moodboard)).map(({ key }) => key)).toContain(image.storageKey);
        expect(await objectStore.getByteSize(source.uploadKey)).toBeNull();
    });

    test("returns the image's main colors, starting with the most frequent", async () => {
        const { owner, moodboard } = await createOwnerWithBoard();

        const { palette } = await storeImageAs(owner, moodboard, await createUploadSource(owner));

        expect(palette.slice(0, 2)).toEqual([expect.stringMatching(/^#F.0.0.$/), expect.stringMatching(/^#0.0.F.$/)]);
    });

    test("keeps a project's photo after the project is deleted", async () => {
        const { owner, moodboard } = await createOwnerWithBoard();
        const project = await createProject(owner);
        const photo = await createPhoto(owner, project);
        const { image } = await storeImageAs(owner, moodboard, { kind: 'asset', assetId: photo.id });

        await runOnWeb(owner, 'deleteProject', { projectId: project.id });

        expect(await objectStore.getByteSize(photo.storageKey)).toBeNull();
        expect(await objectStore.getByteSize(image.storageKey)).toBe(photo.byteSize);
    });

    test('refuses a photo of another workspace', async () => {
        const [{ owner, moodboard }, outsider] = await Promise.all([
            createOwnerWithBoard(),
            createAdmin(handlerBackend),
        ]);
        const photo = await createPhoto(outsider, await createProject(outsider));

        await expect(storeImageAs(owner, moodboard, { kind: 'asset', assetId: photo.id })).rejects.toMatchObject({
            code: 'not_found',
        });
    });

    test('refuses a file that is no image', async () => {
        const { owner, moodboard } = await createOwnerWithBoard();
        const source = await createUploadSource(owner, Buffer.from('a text file, and no image at all'));

        await expect(storeImageAs(owner, moodboard, source)).rejects.toMatchObject({ code: 'photo_unsupported' });
    });

    test("refuses another designer's board", async () => {
        const { owner, moodboard } = await createOwnerWithBoard();
        const teammate = await createTeammate(owner);

        await expect(storeImageAs(teammate, moodboard, await createUploadSource(teammate))).rejects.toMatchObject({
            code: 'not_owner',
        });
    });

    test("counts a board's images toward its owner's storage", async () => {
        const { owner, moodboard } = await createOwnerWithBoard({ byteSize: MAX_STORED_BYTES });

        await expect(storeImageAs(owner, moodboard, await createUploadSource(owner))).rejects.toMatchObject({
            code: 'storage_full',
        });
    });
});

describe('duplicateMoodboard', () => {
    test('gives the copy files that outlive the original', async () => {
        const { owner, moodboard } = await createOwnerWithImage();
        const [{ image }] = (await duplicateAs(owner, moodboard)).items;

        await runOnWeb(owner, 'deleteMoodboard', { moodboardId: moodboard.id });

        expect(await objectStore.getByteSize(image.storageKey)).toBe(image.byteSize);
    });

    test('makes the teammate who duplicates a board the owner of the copy', async () => {
        const { owner, moodboard } = await createOwnerWithBoard();
        const teammate = await createTeammate(owner);

        expect((await duplicateAs(teammate, moodboard)).ownerId).toBe(teammate.userId);
    });

    test('copies nothing again on a retry', async () => {
        const { owner, moodboard } = await createOwnerWithImage();
        const copy = await duplicateAs(owner, moodboard);

        await duplicateAs(owner, moodboard, copy.id);

        expect(await listBoardObjects(copy)).toHaveLength(3);
    });

    test("refuses the id of someone else's board for the copy", async () => {
        const [{ owner, moodboard }, other] = await Promise.all([createOwnerWithBoard(), createOwnerWithBoard()]);

        await expect(duplicateAs(owner, moodboard, other.moodboard.id)).rejects.toMatchObject({
            code: 'invalid_input',
        });
    });

    test('refuses a board whose item names a file outside the board', async () => {
        const [{ owner, moodboard }, other] = await Promise.all([createOwnerWithBoard(), createOwnerWithImage()]);
        await createMoodboard(owner, { ...moodboard, items: other.moodboard.items });

        await expect(duplicateAs(owner, moodboard)).rejects.toMatchObject({ code: 'invalid_input' });
    });
});

describe('deleteMoodboard', () => {
    test('removes the board and its files', async () => {
        const { owner, moodboard } = await createOwnerWithImage();

        await runOnWeb(owner, 'deleteMoodboard', { moodboardId: moodboard.id });

        expect(await findRecord(handlerBackend, 'moodboards', moodboard.id)).toBeNull();
        expect(await listBoardObjects(moodboard)).toEqual([]);
    });

    test('records one event when it is repeated', async () => {
        const { owner, moodboard } = await createOwnerWithBoard();

        await runOnWeb(owner, 'deleteMoodboard', { moodboardId: moodboard.id });
        await runOnWeb(owner, 'deleteMoodboard', { moodboardId: moodboard.id });

        expect(await listRecords(handlerBackend, 'activityEvents', { targetId: moodboard.id })).toMatchObject([
            { type: 'moodboard_deleted', targetName: 'Warm minimal' },
        ]);
    });

    test('refuses an admin who does not own the board', async () => {
        const { owner, moodboard } = await createOwnerWithBoard();
        const otherAdmin = await createTeammate(owner, { role: 'admin' });

        await expect(runOnWeb(otherAdmin, 'deleteMoodboard', { moodboardId: moodboard.id })).rejects.toMatchObject({
            code: 'not_owner',
        });
    });
});

test.each(['storeMoodboardImage', 'duplicateMoodboard', 'deleteMoodboard'])(
    '%s refuses a tablet',
    async (operation) => {
        const { owner, moodboard } = await createOwnerWithBoard();
        const input = {
            moodboardId: moodboard.id,
            copyId: 'copy',
            title: 'Copy',
            source: { kind: 'asset', assetId: 'a' },
        };

        await expect(runOperationAs(owner, operation, input, { deviceClass: 'tablet' })).rejects.toMatchObject({
            code: 'device_read_only',
        });
    },
);

test('an item that names a file outside its board cannot be the reference of a job', async () => {
    const [{ owner, moodboard }, other] = await Promise.all([createOwnerWithBoard(), createOwnerWithImage()]);
    await createMoodboard(owner, { ...moodboard, items: other.moodboard.items });
    const referenceId = { type: 'moodboardItem', moodboardId: moodboard.id, itemId: 'image' };

    await expect(resolveReference(handlerBackend, owner.workspaceId, referenceId)).rejects.toMatchObject({
        code: 'invalid_input',
    });
});
