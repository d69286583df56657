import { strToU8, zipSync } from 'fflate';

import { saveRecords } from '@/dev/seed/seedContext';
import { MAX_MODEL_BYTES } from '@/domain/pendingScans/limits';
import { MAX_STORED_BYTES } from '@/domain/photos/limits';
import { MAX_CAPTURE_BYTES } from '@/domain/scans/limits';
import { getProjectPrefix, getUploadPrefix } from '@/domain/storageKeys';
import { listRecords } from '@/functions/src/database/readRecords';

import { handlerBackend } from '../support/backends';
import { addMembership, createAdmin, createTeammate } from '../support/fixtures/accounts';
import { CAPTURE_TEXT, createUpload, listOwnScans, MODEL_BYTES, saveScanAs } from '../support/fixtures/capture';
import { createProject } from '../support/fixtures/projects';
import { runOperationAs } from '../support/runOperationAs';

const { objectStore } = handlerBackend;
const SAME_CAPTURE = { localId: 'capture-1' };

let user;
let project;

beforeEach(async () => {
    user = await createAdmin(handlerBackend);
    project = await createProject(user);
});

const expectRefusal = async (fields, code) => {
    await expect(saveScanAs(user, project, fields)).rejects.toMatchObject({ code });
    expect(await listOwnScans(user)).toEqual([]);
};

test('derives the measurements from the uploaded JSON, ignoring any that the request claims', async () => {
    await saveScanAs(user, project, { roomData: { floorAreaM2: 1000 } });

    const [scan] = await listOwnScans(user);
    expect(scan.roomData.floorAreaM2).toBeCloseTo(24.76, 2);
});

test('stores both files unchanged', async () => {
    await saveScanAs(user, project);

    const [scan] = await listOwnScans(user);
    expect(String(await objectStore.read(scan.captureKey))).toBe(CAPTURE_TEXT);
    expect(await objectStore.read(scan.modelKey)).toEqual(MODEL_BYTES);
});

test('removes the uploads once the scan is stored', async () => {
    await saveScanAs(user, project);

    expect(await objectStore.list(getUploadPrefix(user.userId))).toEqual([]);
});

test('accepts a capture without a model', async () => {
    await saveScanAs(user, project, { modelUpload: null });

    expect(await listOwnScans(user)).toMatchObject([{ modelKey: null }]);
});

test("lets a designer add a scan to a teammate's project, as the designer's own", async () => {
    const designer = await createTeammate(user);

    await saveScanAs(designer, project);

    expect(await listOwnScans(designer)).toMatchObject([{ projectId: project.id }]);
});

describe('a repeated localId', () => {
    test('yields one scan and one activity event', async () => {
        const firstReply = await saveScanAs(user, project, SAME_CAPTURE);

        expect(await saveScanAs(user, project, SAME_CAPTURE)).toEqual(firstReply);
        expect(await listOwnScans(user)).toHaveLength(1);
        expect(await listRecords(handlerBackend, 'activityEvents', { projectId: project.id })).toHaveLength(1);
    });

    test('yields one scan when the requests overlap', async () => {
        await Promise.all([saveScanAs(user, project, SAME_CAPTURE), saveScanAs(user, project, SAME_CAPTURE)]);

        expect(await listOwnScans(user)).toHaveLength(1);
    });

    test('moves the scan and its files when it names another project', async () => {
        const otherProject = await createProject(user);
        await saveScanAs(user, project, SAME_CAPTURE);

        await saveScanAs(user, otherProject, SAME_CAPTURE);

        expect(await listOwnScans(user)).toMatchObject([{ projectId: otherProject.id }]);
        expect(await objectStore.list(getProjectPrefix({ ...project, projectId: project.id }))).toEqual([]);
    });

    test('moves the scan to a project in another workspace', async () => {
        const otherProject = await createProject(await createAdmin(handlerBackend));
        await addMembership(user, { workspaceId: otherProject.workspaceId, role: 'designer' });
        await saveScanAs(user, project, SAME_CAPTURE);

        await saveScanAs(user, otherProject, SAME_CAPTURE);

        expect(await listOwnScans(user)).toMatchObject([{ projectId: otherProject.id }]);
    });

    test('deletes nothing from a workspace where the user has become a viewer', async () => {
        const otherProject = await createProject(await createAdmin(handlerBackend));
        await addMembership(user, { workspaceId: otherProject.workspaceId, role: 'designer' });
        await saveScanAs(user, otherProject, SAME_CAPTURE);
        await addMembership(user, { workspaceId: otherProject.workspaceId, role: 'viewer' });

        await saveScanAs(user, project, SAME_CAPTURE);

        expect(await listRecords(handlerBackend, 'scans', { projectId: otherProject.id })).toHaveLength(1);
    });

    test("leaves another user's scan alone", async () => {
        const { scanId } = await saveScanAs(user, project, SAME_CAPTURE);

        await saveScanAs(await createTeammate(user), project, { ...SAME_CAPTURE, name: 'Other' });

        expect(await listOwnScans(user)).toMatchObject([{ id: scanId, name: 'Living room' }]);
    });

    test('is not confirmed while its project is being deleted', async () => {
        await saveScanAs(user, project, SAME_CAPTURE);
        await saveRecords(handlerBackend, 'projects', [{ ...project, isDeleting: true }]);

        await expect(saveScanAs(user, project, SAME_CAPTURE)).rejects.toMatchObject({ code: 'project_unavailable' });
    });
});

describe('findSavedScan', () => {
    const findAs = (caller) => runOperationAs(caller, 'findSavedScan', { ...SAME_CAPTURE, projectId: project.id });

    test('confirms the scan to its author after they became a viewer', async () => {
        const { scanId } = await saveScanAs(user, project, SAME_CAPTURE);
        await addMembership(user, { workspaceId: user.workspaceId, role: 'viewer' });

        expect(await findAs(user)).toEqual({ scanId });
    });

    test("does not find another user's scan", async () => {
        await saveScanAs(user, project, SAME_CAPTURE);

        expect(await findAs(await createTeammate(user))).toEqual({ scanId: null });
    });

    test('confirms nothing while the project is being deleted', async () => {
        await saveScanAs(user, project, SAME_CAPTURE);
        await saveRecords(handlerBackend, 'projects', [{ ...project, isDeleting: true }]);

        await expect(findAs(user)).rejects.toMatchObject({ code: 'project_unavailable' });
    });
});

describe('refuses', () => {
    test('a file that is no capture', async () => {
        await expectRefusal({ captureUpload: await createUpload(user, '{"hello":1}') }, 'capture_invalid');
    });

    test('a capture without walls', async () => {
        const text = JSON.stringify({ ...JSON.parse(CAPTURE_TEXT), walls: [] });

        await expectRefusal({ captureUpload: await createUpload(user, text) }, 'capture_has_no_walls');
    });

    test.each([
        ['no archive', Buffer.from('not a model')],
        ['an archive without a USD layer', zipSync({ 'notes.txt': strToU8('notes') })],
        ['a truncated archive', MODEL_BYTES.subarray(0, 500)],
    ])('a model that is %s', async (_description, bytes) => {
        await expectRefusal({ modelUpload: await createUpload(user, bytes) }, 'model_invalid');
    });

    test('an upload that is shorter than the file on the device', async () => {
        const upload = await createUpload(user, MODEL_BYTES);

        await expectRefusal({ modelUpload: { ...upload, byteSize: upload.byteSize + 1 } }, 'upload_failed');
    });

    test.each([
        ['captureUpload', MAX_CAPTURE_BYTES, 'capture_too_large'],
        ['modelUpload', MAX_MODEL_BYTES, 'model_too_large'],
    ])('a %s over its size limit', async (fieldName, maxByteSize, code) => {
        const key = `${getUploadPrefix(user.userId)}large`;

        await expectRefusal({ [fieldName]: { key, byteSize: maxByteSize + 1 } }, code);
    });

    test("another user's upload", async () => {
        const captureUpload = await createUpload(await createTeammate(user), CAPTURE_TEXT);

        await expectRefusal({ captureUpload }, 'permission_denied');
    });

    test('a project of another workspace', async () => {
        const otherProject = await createProject(await createAdmin(handlerBackend));

        await expectRefusal({ projectId: otherProject.id }, 'project_unavailable');
    });

    test('a viewer', async () => {
        const viewer = await createTeammate(user, { role: 'viewer' });

        await expect(saveScanAs(viewer, project)).rejects.toMatchObject({ code: 'permission_denied' });
    });

    test("a scan beyond the user's storage limit", async () => {
        await saveScanAs(user, project);
        const [scan] = await listOwnScans(user);
        await saveRecords(handlerBackend, 'scans', [{ ...scan, byteSize: MAX_STORED_BYTES }]);

        await expect(saveScanAs(user, project)).rejects.toMatchObject({ code: 'storage_full' });
    });
});
