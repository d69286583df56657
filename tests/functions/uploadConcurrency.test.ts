import { delay, range } from 'es-toolkit';

import { MAX_CONCURRENT_UPLOAD_COUNT } from '@/functions/src/media/processUpload';

import { handlerBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { saveScanAs } from '../support/fixtures/capture';
import { createDamagedJpeg } from '../support/fixtures/images';
import { importPhoto } from '../support/fixtures/photos';
import { createProject } from '../support/fixtures/projects';

const READ_DELAY_MS = 300;

test('reads a bounded number of simultaneous scan and photo uploads at a time', async () => {
    let readCount = 0;
    let peakReadCount = 0;
    const readSlowly = async (key) => {
        peakReadCount = Math.max(peakReadCount, ++readCount);
        await delay(READ_DELAY_MS);
        readCount -= 1;
        return handlerBackend.objectStore.read(key);
    };
    const user = await createAdmin({
        ...handlerBackend,
        objectStore: { ...handlerBackend.objectStore, read: readSlowly },
    });
    const projects = await Promise.all(range(8).map(() => createProject(user)));

    await Promise.all(projects.map((project, index) => (index % 2 === 0 ? saveScanAs : importPhoto)(user, project)));

    expect(peakReadCount).toBe(MAX_CONCURRENT_UPLOAD_COUNT);
});

test('refused uploads do not block later ones', async () => {
    const user = await createAdmin(handlerBackend);
    const project = await createProject(user);
    const bytes = await createDamagedJpeg();
    await Promise.allSettled(range(MAX_CONCURRENT_UPLOAD_COUNT).map(() => importPhoto(user, project, { bytes })));

    await expect(importPhoto(user, project)).resolves.toHaveProperty('assetId');
});
