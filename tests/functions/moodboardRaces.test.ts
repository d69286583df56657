import { randomUUID } from 'node:crypto';

import { once } from 'es-toolkit';

import { getMoodboardPrefix } from '@/domain/moodboards/storageKeys';
import { getRecord } from '@/functions/src/database/readRecords';

import { handlerBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createMoodboard } from '../support/fixtures/moodboards';
import { createPhoto, createProject } from '../support/fixtures/projects';
import { buildImageItem } from '../support/moodboardBuilders';
import { runOperationAs } from '../support/runOperationAs';

const { objectStore } = handlerBackend;

let owner;
let photo;
let moodboard;
let copyId;

const runOnWeb = (user, operation, input, dependencies = {}) =>
    runOperationAs(user, operation, { moodboardId: moodboard.id, ...input }, { ...dependencies, deviceClass: 'web' });

const storePhoto = () =>
    runOnWeb(owner, 'storeMoodboardImage', { imageId: randomUUID(), source: { kind: 'asset', assetId: photo.id } });

const duplicateAs = (user, dependencies) =>
    runOnWeb(user, 'duplicateMoodboard', { copyId, title: 'Copy' }, dependencies);

const listBoardObjects = (id) => objectStore.list(getMoodboardPrefix({ workspaceId: owner.workspaceId, id }));

/** Dependencies in which the calls of one object store method wait for a single run of `runBefore`. */
const interceptStore = (methodName, runBefore) => {
    const runOnce = once(runBefore);
    const callMethod = (key) => runOnce().then(() => objectStore[methodName](key));
    return { objectStore: { ...objectStore, [methodName]: callMethod } };
};

beforeEach(async () => {
    owner = await createAdmin(handlerBackend);
    photo = await createPhoto(owner, await createProject(owner));
    moodboard = await createMoodboard(owner, { projectId: photo.projectId });
    await createMoodboard(owner, { ...moodboard, items: [buildImageItem('image', await storePhoto())] });
    copyId = randomUUID();
});

test('a copy keeps its files when the reply to its commit is lost', async () => {
    const firestore = Object.create(handlerBackend.firestore);
    firestore.runTransaction = async (...transactionArguments) => {
        await handlerBackend.firestore.runTransaction(...transactionArguments);
        throw new Error('reply was lost');
    };

    await expect(duplicateAs(owner, { firestore })).rejects.toThrow('reply was lost');

    expect(await listBoardObjects(copyId)).toHaveLength(3);
});

test('a copy is not linked to a project that was deleted meanwhile', async () => {
    const deleteProject = () => runOnWeb(owner, 'deleteProject', { projectId: photo.projectId });

    await duplicateAs(owner, interceptStore('read', deleteProject));

    expect((await getRecord(handlerBackend, 'moodboards', copyId)).projectId).toBeNull();
});

test('a member who was removed meanwhile gets no copy', async () => {
    const teammate = await createTeammate(owner);
    const removeTeammate = () => runOnWeb(owner, 'removeMember', { memberId: teammate.userId });

    await expect(duplicateAs(teammate, interceptStore('read', removeTeammate))).rejects.toMatchObject({
        code: 'permission_denied',
    });

    expect(await listBoardObjects(copyId)).toEqual([]);
});

test('a deletion leaves no file of an image that was stored meanwhile', async () => {
    await runOnWeb(owner, 'deleteMoodboard', {}, interceptStore('delete', storePhoto));

    expect(await listBoardObjects(moodboard.id)).toEqual([]);
});
