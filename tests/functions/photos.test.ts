import { randomUUID } from 'node:crypto';

import { MAX_STORED_BYTES } from '@/domain/photos/limits';
import { findRecord, getRecord, listRecords } from '@/functions/src/database/readRecords';

import { handlerBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createUpload } from '../support/fixtures/capture';
import { createDamagedJpeg, createJpeg, createOversizedJpeg } from '../support/fixtures/images';
import { importPhoto, listProjectKeys } from '../support/fixtures/photos';
import { createPhoto, createProject, createVersion } from '../support/fixtures/projects';
import { runOperationAs } from '../support/runOperationAs';

let owner;
let project;

beforeEach(async () => {
    owner = await createAdmin(handlerBackend);
    project = await createProject(owner);
});

const getCover = async () => (await getRecord(handlerBackend, 'projects', project.id)).cover;
const listAssets = () => listRecords(handlerBackend, 'assets', { projectId: project.id });

describe('addPhoto', () => {
    test("stores a teammate's photo upright, as their own document", async () => {
        const teammate = await createTeammate(owner);

        await importPhoto(teammate, project, { bytes: await createJpeg({ width: 120, height: 80, orientation: 6 }) });

        expect(await listAssets()).toMatchObject([{ kind: 'photo', ownerId: teammate.userId, width: 80, height: 120 }]);
    });

    test('makes the first photo the cover', async () => {
        const { assetId } = await importPhoto(owner, project);
        await importPhoto(owner, project);

        expect(await getRecord(handlerBackend, 'assets', assetId)).toMatchObject(await getCover());
    });

    test('deletes the upload', async () => {
        const { uploadKey } = await importPhoto(owner, project);

        expect(await handlerBackend.objectStore.getByteSize(uploadKey)).toBeNull();
    });

    test('accepts a repeated call after the upload is gone, and adds nothing', async () => {
        await runOperationAs(owner, 'addPhoto', await importPhoto(owner, project));

        expect(await listAssets()).toHaveLength(1);
    });

    test('keeps one set of files when a retry overlaps the first call', async () => {
        const assetId = randomUUID();

        await Promise.all([importPhoto(owner, project, { assetId }), importPhoto(owner, project, { assetId })]);

        expect(await listProjectKeys(owner, project)).toHaveLength(3);
    });

    test.each([
        ['image_unreadable', createDamagedJpeg],
        ['photo_too_large', createOversizedJpeg],
        ['photo_unsupported', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ])('refuses with %s and stores nothing', async (code, createBytes) => {
        await expect(importPhoto(owner, project, { bytes: await createBytes() })).rejects.toMatchObject({ code });

        expect(await listProjectKeys(owner, project)).toEqual([]);
    });

    test('refuses a user whose storage is full', async () => {
        await createPhoto(owner, project, { byteSize: MAX_STORED_BYTES });

        await expect(importPhoto(owner, project)).rejects.toMatchObject({ code: 'storage_full' });
    });

    test('refuses a phone', async () => {
        await expect(importPhoto(owner, project, { deviceClass: 'phone' })).rejects.toMatchObject({
            code: 'device_read_only',
        });
    });

    test('refuses a viewer', async () => {
        const viewer = await createTeammate(owner, { role: 'viewer' });

        await expect(importPhoto(viewer, project)).rejects.toMatchObject({ code: 'permission_denied' });
    });

    test("refuses another user's upload", async () => {
        const { key: uploadKey } = await createUpload(await createTeammate(owner), await createJpeg());

        await expect(importPhoto(owner, project, { uploadKey })).rejects.toMatchObject({ code: 'permission_denied' });
    });

    test('refuses a project of another workspace', async () => {
        await expect(importPhoto(await createAdmin(handlerBackend), project)).rejects.toMatchObject({
            code: 'project_unavailable',
        });
    });

    test('refuses a source scan that is not in the workspace', async () => {
        await expect(importPhoto(owner, project, { sourceScanId: 'other-scan' })).rejects.toMatchObject({
            code: 'not_found',
        });
    });

    test("refuses the id of another user's photo", async () => {
        const photo = await createPhoto(await createTeammate(owner), project);

        await expect(importPhoto(owner, project, { assetId: photo.id })).rejects.toMatchObject({
            code: 'invalid_input',
        });
    });
});

describe('deletePhoto', () => {
    test('removes the record and its files', async () => {
        const { assetId } = await importPhoto(owner, project);

        await runOperationAs(owner, 'deletePhoto', { assetId });

        expect([await listAssets(), await listProjectKeys(owner, project)]).toEqual([[], []]);
    });

    test('passes the cover on to the next photo', async () => {
        const { assetId } = await importPhoto(owner, project);
        const nextPhoto = await createPhoto(owner, project);

        await runOperationAs(owner, 'deletePhoto', { assetId });

        expect(nextPhoto).toMatchObject(await getCover());
    });

    test('keeps the files that a version shows as its "Before"', async () => {
        const photo = await createPhoto(owner, project);
        const version = await createVersion(owner, photo);

        await runOperationAs(owner, 'deletePhoto', { assetId: photo.id });

        expect(await listProjectKeys(owner, project)).toContain(version.sourceImage.previewKey);
    });

    test("refuses the project's owner a teammate's photo", async () => {
        const photo = await createPhoto(await createTeammate(owner), project);

        await expect(runOperationAs(owner, 'deletePhoto', { assetId: photo.id })).rejects.toMatchObject({
            code: 'not_owner',
        });
    });

    test('refuses a render', async () => {
        const { assetId } = await createVersion(owner, await createPhoto(owner, project));

        await expect(runOperationAs(owner, 'deletePhoto', { assetId })).rejects.toMatchObject({
            code: 'invalid_input',
        });
    });

    test('leaves a photo of another workspace alone', async () => {
        const photo = await createPhoto(owner, project);

        await expect(
            runOperationAs(await createAdmin(handlerBackend), 'deletePhoto', { assetId: photo.id }),
        ).rejects.toMatchObject({ code: 'not_found' });

        expect(await findRecord(handlerBackend, 'assets', photo.id)).not.toBeNull();
    });
});

describe('setProjectCover', () => {
    const setCover = (user, assetId) => runOperationAs(user, 'setProjectCover', { projectId: project.id, assetId });

    test('keeps the chosen cover when a version is saved', async () => {
        const photo = await createPhoto(owner, project);

        await setCover(owner, photo.id);
        await createVersion(owner, photo);

        expect(photo).toMatchObject(await getCover());
    });

    test('returns to the latest version', async () => {
        const photo = await createPhoto(owner, project);
        const version = await createVersion(owner, photo);
        await setCover(owner, photo.id);

        await setCover(owner, null);

        expect(await getCover()).toEqual(version.image);
    });

    test('refuses another designer', async () => {
        await expect(setCover(await createTeammate(owner), null)).rejects.toMatchObject({ code: 'not_owner' });
    });

    test("refuses another project's photo", async () => {
        const photo = await createPhoto(owner, await createProject(owner));

        await expect(setCover(owner, photo.id)).rejects.toMatchObject({ code: 'invalid_input' });
    });
});
