import { connectAdmin } from '@/dev/stack/connectAdmin';
import { resumeCleanups } from '@/functions/src/cleanup/resumeCleanups';
import { findRecord, getRecord, listRecords } from '@/functions/src/database/readRecords';

import { handlerBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { saveScanAs } from '../support/fixtures/capture';
import { createOpportunity } from '../support/fixtures/clients';
import {
    createJobOwner,
    getJob,
    getLedgerDeltas,
    grantConsent,
    queueImageJob,
    updateJob,
} from '../support/fixtures/jobs';
import { createMoodboard } from '../support/fixtures/moodboards';
import { importPhoto, listProjectKeys } from '../support/fixtures/photos';
import { createPhoto, createProject, createVersion } from '../support/fixtures/projects';
import { runOperationAs } from '../support/runOperationAs';

// The schedule finishes every deletion in its database, so this file has one of its own.
const backend = { ...handlerBackend, ...connectAdmin('demo-lintel-deletion') };

let owner;
let project;
let photo;

beforeEach(async () => {
    ({ owner, project, photo } = await createJobOwner(backend));
});

const deleteProject = (user, dependencies = {}) =>
    runOperationAs(user, 'deleteProject', { projectId: project.id }, dependencies);

const findProject = () => findRecord(backend, 'projects', project.id);

const interruptDeletion = async () => {
    const objectStore = { ...backend.objectStore, delete: () => Promise.reject(new Error('store is down')) };
    await expect(deleteProject(owner, { objectStore })).rejects.toThrow('store is down');
};

/** Searches every collection of the database, so one that the server forgot is found too. */
const listRemainders = async () => {
    const collections = await backend.firestore.listCollections();
    const snapshots = await Promise.all(
        collections.map((collection) => collection.where('projectId', '==', project.id).get()),
    );
    const documentPaths = snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref.path));
    const projectPaths = (await findProject()) === null ? [] : [`projects/${project.id}`];
    return [...projectPaths, ...documentPaths, ...(await listProjectKeys(owner, project))];
};

test('leaves no document or file of the project', async () => {
    const version = await createVersion(await createTeammate(owner), photo);
    await runOperationAs(owner, 'createComparisonImage', { versionId: version.id, otherVersionId: null });
    await saveScanAs(owner, project);
    await queueImageJob(owner, photo);

    await deleteProject(owner);

    expect(await listRemainders()).toEqual([]);
});

test('leaves the files of another project alone', async () => {
    const otherProject = await createProject(owner);
    await createPhoto(owner, otherProject);

    await deleteProject(owner);

    expect(await listProjectKeys(owner, otherProject)).toHaveLength(3);
});

test("refunds a teammate's queued job", async () => {
    const teammate = await createTeammate(owner, { creditBalance: 2 });
    await grantConsent(teammate);
    await queueImageJob(teammate, photo);

    await deleteProject(owner);

    expect(await getLedgerDeltas(teammate)).toEqual([2, -1, 1]);
});

test('changes nothing while a job runs', async () => {
    const queuedJobId = await queueImageJob(owner, photo);
    await updateJob(owner, await queueImageJob(owner, photo), { status: 'running' });

    await expect(deleteProject(owner)).rejects.toMatchObject({ code: 'project_busy' });

    expect(await findProject()).toMatchObject({ isDeleting: false });
    expect(await getJob(owner, queuedJobId)).toMatchObject({ status: 'queued' });
});

test('keeps a linked moodboard, and unlinks it', async () => {
    const moodboard = await createMoodboard(owner, { projectId: project.id });

    await deleteProject(owner);

    expect(await getRecord(backend, 'moodboards', moodboard.id)).toMatchObject({ projectId: null });
});

test('keeps the opportunity that started the project, and unlinks it', async () => {
    const { id } = await createOpportunity(owner, { stage: 'won', projectId: project.id });

    await deleteProject(owner);

    expect((await getRecord(backend, 'opportunities', id)).projectId).toBeNull();
});

test('records one event for two simultaneous calls', async () => {
    await Promise.all([deleteProject(owner), deleteProject(owner)]);

    const filters = { workspaceId: owner.workspaceId, type: 'project_deleted' };
    expect(await listRecords(backend, 'activityEvents', filters)).toMatchObject([{ targetName: 'Loft' }]);
});

test('accepts no new photo once deletion has begun', async () => {
    await interruptDeletion();

    await expect(importPhoto(owner, project)).rejects.toMatchObject({ code: 'project_unavailable' });
});

test('leaves no file of a photo that was being stored during the deletion', async () => {
    const { objectStore } = backend;
    const readAfterDeletion = async (key) => {
        await deleteProject(owner);
        return objectStore.read(key);
    };
    const slowBackend = { ...backend, objectStore: { ...objectStore, read: readAfterDeletion } };

    await expect(importPhoto({ ...owner, backend: slowBackend }, project)).rejects.toMatchObject({
        code: 'project_unavailable',
    });

    expect(await listRemainders()).toEqual([]);
});

test('finishes an interrupted deletion when it is called again', async () => {
    await interruptDeletion();

    await deleteProject(owner);

    expect(await listRemainders()).toEqual([]);
});

test('finishes an interrupted deletion on schedule', async () => {
    await interruptDeletion();

    await resumeCleanups(backend);

    expect(await listRemainders()).toEqual([]);
});

test('finishes a deletion on schedule although another project document is invalid', async () => {
    await interruptDeletion();
    await backend.firestore.collection('projects').add({ isDeleting: true });

    await resumeCleanups(backend);

    expect(await listRemainders()).toEqual([]);
});

test('refunds a job that started after the deletion began', async () => {
    await updateJob(owner, await queueImageJob(owner, photo), { status: 'running' });
    await backend.firestore.doc(`projects/${project.id}`).update({ isDeleting: true });

    await deleteProject(owner);

    expect(await getLedgerDeltas(owner)).toEqual([3, -1, 1]);
});

test.each(['designer', 'admin'])('refuses another %s', async (role) => {
    await expect(deleteProject(await createTeammate(owner, { role }))).rejects.toMatchObject({ code: 'not_owner' });
});

test("refuses the owner's phone", async () => {
    await expect(deleteProject(owner, { deviceClass: 'phone' })).rejects.toMatchObject({ code: 'device_read_only' });
});

test('leaves a project of another workspace alone', async () => {
    await expect(deleteProject(await createAdmin(backend))).rejects.toMatchObject({ code: 'not_found' });

    expect(await findProject()).toMatchObject({ isDeleting: false });
});

test("counts the items that go with the project, and the teammates' among them", async () => {
    const teammate = await createTeammate(owner);
    await createVersion(teammate, photo);
    await saveScanAs(teammate, project);

    expect(await runOperationAs(owner, 'countProjectItems', { projectId: project.id })).toEqual({
        itemCount: 3,
        teammateItemCount: 2,
    });
});

test('counts nothing for another workspace', async () => {
    const outsider = await createAdmin(backend);

    await expect(runOperationAs(outsider, 'countProjectItems', { projectId: project.id })).rejects.toMatchObject({
        code: 'not_found',
    });
});
