import { randomUUID } from 'node:crypto';

import { MAX_STORED_BYTES } from '@/domain/photos/limits';
import { getUploadPrefix, getWorkspacePrefix } from '@/domain/storageKeys';

import { handlerBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createJobOwner, queueImageJob, updateJob } from '../support/fixtures/jobs';
import { createPhoto, createProject, createVersion } from '../support/fixtures/projects';
import { runOperationAs } from '../support/runOperationAs';

const UPLOAD = { contentType: 'image/jpeg', byteSize: 3 };

test('signs a URL from which a member downloads an image', async () => {
    const admin = await createAdmin(handlerBackend);
    const photo = await createPhoto(admin, await createProject(admin));

    const { urls } = await runOperationAs(admin, 'signDownloadUrls', { keys: [photo.storageKey] });

    expect((await (await fetch(urls[0])).arrayBuffer()).byteLength).toBe(photo.byteSize);
});

test('gives a non-member no URL', async () => {
    const [admin, outsider] = await Promise.all([createAdmin(handlerBackend), createAdmin(handlerBackend)]);
    const keys = [`${getWorkspacePrefix(admin.workspaceId)}photo.jpg`];

    expect(await runOperationAs(outsider, 'signDownloadUrls', { keys })).toEqual({ urls: [null] });
});

test('refuses a key that traverses out of its prefix', async () => {
    const admin = await createAdmin(handlerBackend);
    const keys = [`${getWorkspacePrefix(admin.workspaceId)}../other/photo.jpg`];

    await expect(runOperationAs(admin, 'signDownloadUrls', { keys })).rejects.toMatchObject({ code: 'invalid_input' });
});

test("refuses to sign an upload under another user's prefix", async () => {
    const admin = await createAdmin(handlerBackend);
    const key = `${getUploadPrefix('another-user')}file`;

    await expect(runOperationAs(admin, 'signUploadUrl', { ...UPLOAD, key })).rejects.toMatchObject({
        code: 'permission_denied',
    });
});

describe('the storage limit', () => {
    const getUploadKey = ({ userId }, fileName) => getUploadPrefix(userId) + fileName;
    const signUpload = (user) => runOperationAs(user, 'signUploadUrl', { ...UPLOAD, key: getUploadKey(user, 'new') });

    const createOwnerWithFullResult = async () => {
        const { owner, photo } = await createJobOwner(handlerBackend);
        const resultImage = { ...photo, byteSize: MAX_STORED_BYTES };
        await updateJob(owner, await queueImageJob(owner, photo), { status: 'succeeded', resultImage });
        return owner;
    };

    test('counts uploads that are not committed', async () => {
        const admin = await createAdmin(handlerBackend);
        await createPhoto(admin, await createProject(admin), { byteSize: MAX_STORED_BYTES - UPLOAD.byteSize });
        await handlerBackend.objectStore.write(getUploadKey(admin, 'earlier'), Buffer.alloc(1), 'image/jpeg');

        await expect(signUpload(admin)).rejects.toMatchObject({ code: 'storage_full' });
    });

    test('counts results that are not saved', async () => {
        await expect(signUpload(await createOwnerWithFullResult())).rejects.toMatchObject({ code: 'storage_full' });
    });

    /** The owner has room for exactly `UPLOAD`, and a version that was restored once. */
    const createOwnerWithRestoredVersion = async () => {
        const owner = await createAdmin(handlerBackend);
        const project = await createProject(owner);
        const version = await createVersion(owner, await createPhoto(owner, project, { byteSize: 0 }));
        await createPhoto(owner, project, { byteSize: MAX_STORED_BYTES - version.image.byteSize - UPLOAD.byteSize });
        await runOperationAs(owner, 'restoreVersion', { versionId: version.id, newVersionId: randomUUID() });
        return owner;
    };

    test('does not count a restored version a second time', async () => {
        await expect(signUpload(await createOwnerWithRestoredVersion())).resolves.toHaveProperty('url');
    });

    test('still counts the version that was restored', async () => {
        const owner = await createOwnerWithRestoredVersion();
        await handlerBackend.objectStore.write(getUploadKey(owner, 'earlier'), Buffer.alloc(1), 'image/jpeg');

        await expect(signUpload(owner)).rejects.toMatchObject({ code: 'storage_full' });
    });

    test('does not count results in a workspace that the user has left', async () => {
        const owner = await createOwnerWithFullResult();
        await createTeammate(owner, { role: 'admin' });
        await runOperationAs(owner, 'leaveWorkspace');

        await expect(signUpload(owner)).resolves.toHaveProperty('url');
    });
});
