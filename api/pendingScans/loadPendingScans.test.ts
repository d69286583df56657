import { range } from 'es-toolkit';

import { encodeCapture } from '@/dev/scans/encodeCapture';
import { L_SHAPED_ROOM } from '@/dev/scans/layouts';
import { getPendingScanPath } from '@/domain/pendingScans/files';
import { createManifest } from '@/domain/pendingScans/pendingScan';
import { createMemoryDeviceStorage } from '@/tests/support/native/createMemoryDeviceStorage';

import { loadPendingScans } from './loadPendingScans';

const REFERENCE = { userId: 'maya', localId: 'visit' };
const DESTINATION = { workspaceId: 'studio', projectId: 'loft', projectName: 'Loft' };
const MANIFEST = JSON.stringify({ formatVersion: 1, content: createManifest(DESTINATION) });
const CAPTURE = encodeCapture(L_SHAPED_ROOM);
const TWO_ROOMS = {
    'manifest.json': MANIFEST,
    'room-1.json': CAPTURE,
    'room-1.usdz': 'first model',
    'room-2.json': encodeCapture({ ...L_SHAPED_ROOM, heightM: 3 }),
    'room-2.usdz': 'second model',
};

const createStorage = (files) => {
    const storage = createMemoryDeviceStorage();
    for (const [fileName, text] of Object.entries(files)) {
        storage.files.set(getPendingScanPath(REFERENCE, fileName), Buffer.from(text));
    }
    return storage;
};

/** Rejects every change after the first `changeCount`, which leaves the disk as a killed app would. */
const limitChanges = (storage, changeCount) => {
    let remainingCount = changeCount;
    const limit =
        (change) =>
        (...parameters) =>
            remainingCount-- > 0 ? change(...parameters) : Promise.reject(new Error('process was killed'));
    return {
        ...storage,
        writeText: limit(storage.writeText),
        saveFile: limit(storage.saveFile),
        remove: limit(storage.remove),
    };
};

const loadScans = (storage) => loadPendingScans(storage, { userId: REFERENCE.userId });

const expectTwoRoomScans = (scans) => {
    expect(scans.map(({ roomData }) => roomData.walls[0].heightM)).toEqual([2.7, 3]);
    for (const { destination, fileNames } of scans) {
        expect(destination).toEqual(DESTINATION);
        expect(fileNames).toContain('capture.usdz');
    }
};

afterEach(() => jest.restoreAllMocks());

test('lists a merged capture once, and keeps the exports of its rooms', async () => {
    const scans = await loadScans(createStorage({ ...TWO_ROOMS, 'capture.json': CAPTURE }));

    expect(scans).toMatchObject([{ fileNames: expect.arrayContaining(['room-1.json', 'room-2.json']) }]);
});

test('turns each room of an unmerged capture into a scan', async () => {
    expectTwoRoomScans(await loadScans(createStorage(TWO_ROOMS)));
});

test.each(range(9))('loses and repeats no room when recovery is killed after %i changes', async (changeCount) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const storage = createStorage(TWO_ROOMS);
    await loadScans(limitChanges(storage, changeCount));

    expectTwoRoomScans(await loadScans(storage));
});

test('removes a directory in which nothing was captured', async () => {
    const storage = createStorage({ 'manifest.json': MANIFEST });

    expect(await loadScans(storage)).toEqual([]);
    expect(storage.files.size).toBe(0);
});

test.each([
    ['missing', {}],
    ['damaged', { 'manifest.json': '{"formatVersion":1,"cont' }],
    ['of an unknown format version', { 'manifest.json': MANIFEST.replace('"formatVersion":1', '"formatVersion":2') }],
])('recovers a capture whose manifest is %s', async (_description, files) => {
    const scans = await loadScans(createStorage({ ...files, 'capture.json': CAPTURE }));

    expect(scans).toMatchObject([{ destination: null, status: 'draft', readErrorCode: null }]);
});

test.each([
    ['capture_invalid', 'not JSON'],
    ['capture_has_no_walls', JSON.stringify({ ...JSON.parse(CAPTURE), walls: [] })],
])('keeps an unreadable capture and reports %s', async (readErrorCode, text) => {
    const scans = await loadScans(createStorage({ 'manifest.json': MANIFEST, 'capture.json': text }));

    expect(scans).toMatchObject([{ roomData: null, readErrorCode, fileNames: ['capture.json'] }]);
});
