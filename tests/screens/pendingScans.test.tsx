import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { getModelFileName, getPendingScanPath, getPendingScansDirectory } from '@/domain/pendingScans/files';
import { MAX_MODEL_BYTES } from '@/domain/pendingScans/limits';
import { MAX_STORED_BYTES } from '@/domain/photos/limits';
import { createHttpMediaStore } from '@/services/createHttpMediaStore';

import { appBackend } from '../support/backends';
import { addMembership, createAdmin, createTeammate, TEST_PASSWORD } from '../support/fixtures/accounts';
import { CAPTURE_TEXT, createPendingScan, listOwnScans } from '../support/fixtures/capture';
import { createPhoto, createProject } from '../support/fixtures/projects';
import { createScanningPhone } from '../support/native/createScanningPhone';
import { interruptRequests } from '../support/native/interruptRequests';
import { press, renderApp, typeInto } from '../support/native/renderApp';
import { runOperationAs } from '../support/runOperationAs';

const NOTICE = '1 scan waiting to upload';

let user;
let project;
let phone;

beforeEach(async () => {
    user = await createAdmin(appBackend);
    project = await createProject(user, { name: 'Loft' });
    phone = await createScanningPhone(user);
});

afterEach(() => jest.restoreAllMocks());

const listLocalIds = () => phone.deviceStorage.listDirectory(getPendingScansDirectory(user.userId));

const restartApp = (location = '/') => {
    screen.unmount();
    renderApp(phone, location);
};

const startCapture = async (device = phone) => {
    renderApp(device, `/projects/${project.id}/scan`);
    await press('Start scanning');
};

const expectOneUploadedScan = async (projectId = project.id) => {
    await waitFor(async () => expect(await listLocalIds()).toEqual([]));
    expect(await listOwnScans(user)).toMatchObject([{ projectId }]);
};

/** The phone, with `sendFile` in place of the HTTP PUT. */
const replaceTransport = (sendFile) => ({ ...phone, mediaStore: createHttpMediaStore(phone, sendFile) });

describe('capture', () => {
    test('uploads under the name typed in Review', async () => {
        await startCapture();
        await press('Rename');
        await typeInto('Scan name', '<b>Salon</b> 🛋️');
        await press('Done');
        await screen.findAllByText('<b>Salon</b> 🛋️');

        await press('Save');

        await screen.findByText('Synced');
        expect(await listOwnScans(user)).toMatchObject([{ name: '<b>Salon</b> 🛋️' }]);
    });

    test('offers Settings when the camera is denied, and captures once it is allowed', async () => {
        await startCapture(await createScanningPhone(user, { isCameraDenied: true }));

        await press('Open Settings');
        await press('Try again');

        expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
    });

    test('leaves nothing behind when it is canceled', async () => {
        const captureRooms = jest.fn(async () => {});
        await startCapture({ ...phone, roomScanner: { ...phone.roomScanner, captureRooms } });
        await waitFor(() => expect(captureRooms).toHaveBeenCalled());

        await waitFor(async () => expect(await listLocalIds()).toEqual([]));
    });

    test('lists each finished room when the merge fails', async () => {
        const captureRooms = async (outputDirectory) => {
            await phone.deviceStorage.writeText(`${outputDirectory}/room-1.json`, CAPTURE_TEXT);
            await phone.deviceStorage.writeText(`${outputDirectory}/room-2.json`, CAPTURE_TEXT);
            throw new Error('invalidRoomLocation');
        };

        await startCapture({ ...phone, roomScanner: { ...phone.roomScanner, captureRooms } });

        expect(await screen.findAllByText('To review')).toHaveLength(2);
    });

    test('opens Review although its project was deleted meanwhile', async () => {
        const captureRooms = async (outputDirectory) => {
            await runOperationAs(user, 'deleteProject', { projectId: project.id });
            await screen.findByText('No longer here');
            await phone.roomScanner.captureRooms(outputDirectory);
        };

        await startCapture({ ...phone, roomScanner: { ...phone.roomScanner, captureRooms } });

        expect(await screen.findByText('Review scan')).toBeOnTheScreen();
    });

    test('is discarded only after a confirmation', async () => {
        await startCapture();
        await press('Discard');
        await screen.findByText(/^Discard “/);
        expect(await listLocalIds()).toHaveLength(1);

        await press('Discard scan');

        await waitFor(async () => expect(await listLocalIds()).toEqual([]));
    });

    test('survives a killed app in Review', async () => {
        await startCapture();
        await screen.findByRole('button', { name: 'Save' });

        restartApp(`/projects/${project.id}?tab=scans`);
        await press('Review');
        await press('Save');

        await expectOneUploadedScan();
    });

    test('that cannot be read is kept and can be exported', async () => {
        const localId = await createPendingScan(phone, { user, project, isCaptureDamaged: true });
        renderApp(phone, `/pending-scans/${localId}`);

        await press('Export original files');
        await press('capture.json');

        const { uri } = await phone.deviceStorage.getFile(getPendingScanPath({ ...user, localId }, 'capture.json'));
        await waitFor(() =>
            expect(phone.fileExporter.shareFile).toHaveBeenCalledWith(expect.objectContaining({ uri })),
        );
    });
});

describe('a pending scan', () => {
    beforeEach(() => createPendingScan(phone, { user, project }));

    test('is listed and opens after a restart in airplane mode', async () => {
        renderApp(phone);
        await screen.findByText('Loft');
        phone.connectivity.setConnected(false);

        restartApp();
        await press(NOTICE);
        await press('Living room');

        expect(await screen.findAllByText('24.8 m²')).not.toHaveLength(0);
    });

    test('is uploaded by Retry on Projects', async () => {
        renderApp(phone);
        await screen.findByText(NOTICE);

        await press('Retry');

        await expectOneUploadedScan();
    });

    test('shows its progress, and survives a killed app mid-upload', async () => {
        const sendHalf = (_url, _file, { onProgress }) => new Promise(() => onProgress(0.5));
        renderApp(replaceTransport(sendHalf), '/pending-scans');
        await press('Retry');
        await screen.findByText(/^[1-9]\d% uploaded$/);

        restartApp('/pending-scans');
        await press('Retry');

        await expectOneUploadedScan();
    });

    test('survives a sign-out', async () => {
        renderApp(phone, '/more');
        await press('Sign out');
        await screen.findByText(/1 scan has not been uploaded/);
        fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

        await typeInto('Email', user.email);
        await typeInto('Password', TEST_PASSWORD);
        await press('Sign in');

        expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
    });

    test('is hidden from another account on the device', async () => {
        const teammate = await createTeammate(user);
        await signInWithEmailAndPassword(phone.firebase.auth, teammate.email, TEST_PASSWORD);

        renderApp(phone, '/pending-scans');

        expect(await screen.findByText('Nothing to upload')).toBeOnTheScreen();
    });

    test.each([
        ['a 403', async () => 403, /^The upload didn't finish.* safe on your phone/],
        [
            'a timeout',
            () => Promise.reject(new Error('The request timed out.')),
            /^We can't reach.* safe on your phone/,
        ],
    ])('stays pending with the reason after %s', async (_fault, sendFile, expectedText) => {
        renderApp(replaceTransport(sendFile), '/pending-scans');
        await press('Retry');
        await screen.findByText(expectedText);

        restartApp('/pending-scans');

        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
        expect(screen.getByText('Pending')).toBeOnTheScreen();
    });

    test('stays pending after a lost reply, and a retry does not duplicate it', async () => {
        renderApp(phone, `/projects/${project.id}?tab=scans`);
        interruptRequests('saveScan', 'before its reply');
        await press('Retry');
        await screen.findByText(/^We can't reach.* safe on your phone/);
        expect(await listOwnScans(user)).toHaveLength(1);
        expect(screen.getAllByText('Living room')).toHaveLength(1);

        await press('Retry');

        await expectOneUploadedScan();
    });

    test('needs no move when the role was lost after a lost reply', async () => {
        renderApp(phone, '/pending-scans');
        interruptRequests('saveScan', 'before its reply');
        await press('Retry');
        await screen.findByText(/^We can't reach.* safe on your phone/);
        await addMembership(user, { workspaceId: user.workspaceId, role: 'viewer' });

        await press('Retry');

        await expectOneUploadedScan();
    });

    test('stays pending when the storage limit refuses it', async () => {
        await createPhoto(user, project, { byteSize: MAX_STORED_BYTES });
        renderApp(phone, '/pending-scans');

        await press('Retry');

        expect(await screen.findByText(/20 GB of storage.* safe on your phone/)).toBeOnTheScreen();
        expect(await listLocalIds()).toHaveLength(1);
    });

    test('stays pending, and sends nothing, when its model is over the size limit', async () => {
        const [localId] = await listLocalIds();
        const modelPath = getPendingScanPath({ userId: user.userId, localId }, getModelFileName());
        phone.deviceStorage.files.set(modelPath, Buffer.alloc(MAX_MODEL_BYTES + 1));
        const sendFile = jest.fn();
        renderApp(replaceTransport(sendFile), '/pending-scans');

        await press('Retry');

        expect(await screen.findByText(/limit of 50 MB.* safe on your phone/)).toBeOnTheScreen();
        expect(sendFile).not.toHaveBeenCalled();
        expect(await listLocalIds()).toEqual([localId]);
    });

    test('is named in the warning before its project is deleted', async () => {
        renderApp({ ...phone, deviceClass: 'tablet' }, `/projects/${project.id}`);

        await press('Project options');
        await press('Delete project');

        expect(await screen.findByText(/1 scan has not been uploaded/)).toBeOnTheScreen();
    });

    test('is named in the warning before the account is deleted', async () => {
        renderApp(phone, '/account/delete');

        expect(await screen.findByText(/1 scan has not been uploaded/)).toBeOnTheScreen();
    });

    test('moves to another project after its own was deleted elsewhere', async () => {
        const otherProject = await createProject(user, { name: 'Villa' });
        await runOperationAs(user, 'deleteProject', { projectId: project.id });
        renderApp(phone, '/pending-scans');
        await press('Retry');

        await press('Move');
        await press('Villa');

        await expectOneUploadedScan(otherProject.id);
    });

    test('can be exported after access was lost', async () => {
        await addMembership(user, { workspaceId: user.workspaceId, role: 'viewer' });
        renderApp(phone, '/pending-scans');
        await press('Retry');
        await screen.findByText(/^You can no longer add scans/);

        await press('Living room');
        await press('Export');
        await press(/USDZ/);

        await waitFor(() => expect(phone.fileExporter.shareFile).toHaveBeenCalledTimes(1));
    });
});
