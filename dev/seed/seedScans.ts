import {
    CAPTURE_CONTENT_TYPE,
    getCaptureFileName,
    getModelFileName,
    MODEL_CONTENT_TYPE,
} from '@/domain/pendingScans/files';
import type { Scan } from '@/domain/records/scan';
import { parseCapture } from '@/domain/scans/parseCapture';
import { getProjectPrefix } from '@/domain/storageKeys';

import type { CaptureLayout } from '../scans/captureLayout';
import { encodeCapture } from '../scans/encodeCapture';
import { encodeUsdz } from '../scans/encodeUsdz';
import { FOUR_ROOM_APARTMENT, L_SHAPED_ROOM } from '../scans/layouts';
import { SEED_ACCOUNTS, SEED_WORKSPACE_ID } from './accounts';
import { getTimeHoursAgo, saveRecords, type SeedContext } from './seedContext';

type SeedScan = { id: string; name: string; ownerId: string; layout: CaptureLayout; hoursAgo: number };

const PROJECT_SCOPE = { workspaceId: SEED_WORKSPACE_ID, projectId: 'canal-street-loft' };

const { admin, designer } = SEED_ACCOUNTS;

const SEED_SCANS: SeedScan[] = [
    { id: 'loft-living-room', name: 'Living room', ownerId: admin.userId, layout: L_SHAPED_ROOM, hoursAgo: 2 },
    {
        id: 'loft-apartment',
        name: 'Guest apartment',
        ownerId: designer.userId,
        layout: FOUR_ROOM_APARTMENT,
        hoursAgo: 140,
    },
];

const storeScan = async ({ objectStore }: SeedContext, { layout, hoursAgo, ...fields }: SeedScan): Promise<Scan> => {
    const captureText = encodeCapture(layout);
    const roomData = parseCapture(captureText);
    const modelBytes = Buffer.from(encodeUsdz(roomData));
    const keyPrefix = `${getProjectPrefix(PROJECT_SCOPE)}scans/${fields.id}/`;
    const captureKey = keyPrefix + getCaptureFileName();
    const modelKey = keyPrefix + getModelFileName();
    await objectStore.write(captureKey, Buffer.from(captureText), CAPTURE_CONTENT_TYPE);
    await objectStore.write(modelKey, modelBytes, MODEL_CONTENT_TYPE);

    const capturedAt = getTimeHoursAgo(hoursAgo);
    return {
        ...PROJECT_SCOPE,
        ...fields,
        localId: fields.id,
        status: 'synced',
        captureKey,
        modelKey,
        byteSize: captureText.length + modelBytes.length,
        roomData,
        deviceHasSensor: true,
        capturedAt,
        createdAt: capturedAt,
    };
};

export const seedScans = async (context: SeedContext): Promise<void> =>
    saveRecords(context, 'scans', await Promise.all(SEED_SCANS.map((scan) => storeScan(context, scan))));
