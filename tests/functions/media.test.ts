import { getUploadPrefix, getWorkspacePrefix } from '@/domain/storageKeys';

import { handlerBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { createPhoto, createProject } from '../support/fixtures/projects';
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
