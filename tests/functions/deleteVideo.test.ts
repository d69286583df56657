import { findRecord } from '@/functions/src/database/readRecords';

import { handlerBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createPhoto, createProject } from '../support/fixtures/projects';
import { runOperationAs } from '../support/runOperationAs';

const createAsset = async (kind) => {
    const owner = await createAdmin(handlerBackend);
    return { owner, asset: await createPhoto(owner, await createProject(owner), { kind }) };
};

test('removes the record and its video file', async () => {
    const { owner, asset } = await createAsset('video');

    await runOperationAs(owner, 'deleteVideo', { assetId: asset.id });

    expect(await findRecord(handlerBackend, 'assets', asset.id)).toBeNull();
    expect(await handlerBackend.objectStore.getByteSize(asset.storageKey)).toBeNull();
});

test("refuses a teammate's video", async () => {
    const { owner, asset } = await createAsset('video');
    const teammate = await createTeammate(owner, { role: 'admin' });

    await expect(runOperationAs(teammate, 'deleteVideo', { assetId: asset.id })).rejects.toMatchObject({
        code: 'not_owner',
    });
});

test.each(['photo', 'render'])('refuses a %s', async (kind) => {
    const { owner, asset } = await createAsset(kind);

    await expect(runOperationAs(owner, 'deleteVideo', { assetId: asset.id })).rejects.toMatchObject({
        code: 'invalid_input',
    });
});
