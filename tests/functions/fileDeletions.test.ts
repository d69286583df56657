import { connectAdmin } from '@/dev/stack/connectAdmin';
import { resumeCleanups } from '@/functions/src/cleanup/resumeCleanups';
import { listRecords } from '@/functions/src/database/readRecords';

import { handlerBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { listOwnScans, saveScanAs } from '../support/fixtures/capture';
import { importPhoto, listProjectKeys } from '../support/fixtures/photos';
import { createProject } from '../support/fixtures/projects';
import { runOperationAs } from '../support/runOperationAs';

const backend = { ...handlerBackend, ...connectAdmin('demo-lintel-file-deletion') };
const SAME_CAPTURE = { localId: 'capture-1' };

let owner;
let interruptedOwner;
let project;

beforeEach(async () => {
    owner = await createAdmin(backend);
    project = await createProject(owner);
    const deleteUploadsOnly = (key) =>
        key.startsWith('uploads/') ? backend.objectStore.delete(key) : Promise.reject(new Error('connection reset'));
    const objectStore = { ...backend.objectStore, delete: deleteUploadsOnly };
    interruptedOwner = { ...owner, backend: { ...backend, objectStore } };
});

describe.each([
    ['a deleted photo', async () => runOperationAs(interruptedOwner, 'deletePhoto', await importPhoto(owner, project))],
    ['a deleted scan', async () => runOperationAs(interruptedOwner, 'deleteScan', await saveScanAs(owner, project))],
    [
        'a scan that moved to another project',
        async () => {
            await saveScanAs(owner, project, SAME_CAPTURE);
            await saveScanAs(interruptedOwner, await createProject(owner), SAME_CAPTURE);
        },
    ],
])('%s', (_description, deleteWithInterruption) => {
    test('loses its files on schedule after an interruption', async () => {
        await deleteWithInterruption();
        expect(await listProjectKeys(owner, project)).not.toEqual([]);

        await resumeCleanups(backend);

        expect(await listProjectKeys(owner, project)).toEqual([]);
        expect(await listRecords(backend, 'fileDeletions', {})).toEqual([]);
    });
});

test('a late deletion keeps the files of the same capture saved again', async () => {
    await runOperationAs(interruptedOwner, 'deleteScan', await saveScanAs(owner, project, SAME_CAPTURE));
    await saveScanAs(owner, project, SAME_CAPTURE);

    await resumeCleanups(backend);

    const [{ captureKey, modelKey }] = await listOwnScans(owner);
    expect((await listProjectKeys(owner, project)).sort()).toEqual([captureKey, modelKey].sort());
});
