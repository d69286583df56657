import { z } from 'zod';

import { isErrorCode, type ErrorCode } from '../errors/errorMessages';
import { idSchema, timestampSchema } from '../records/fields';
import type { Project } from '../records/project';
import { nameRooms } from '../scans/measureScan';
import type { RoomData } from '../scans/roomData';

export const MANIFEST_FORMAT_VERSION = 1;

/** `projectName` is a copy, since the project may be deleted or out of reach when the scan is listed. */
const destinationSchema = z.object({ workspaceId: idSchema, projectId: idSchema, projectName: z.string() });

export const manifestSchema = z.object({
    /** Null for a capture that was recovered without its manifest. */
    destination: destinationSchema.nullable(),
    /** Null until the user types one. */
    name: z.string().nullable(),
    capturedAt: timestampSchema,
    /** `draft` lasts until Save in Review. An upload in progress is never stored, so a killed one is pending again. */
    status: z.enum(['draft', 'pending', 'failed']),
    uploadErrorCode: z.custom<ErrorCode>(isErrorCode).nullable().catch('unknown'),
});

export type ScanDestination = z.infer<typeof destinationSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

/** A capture that exists only on this device. */
export type PendingScan = Manifest & {
    /** The `localId` of the scan record that it becomes. */
    id: string;
    /** The names of RoomPlan's files in its directory. */
    fileNames: string[];
    /** Null when the capture cannot be read; `readErrorCode` then says why. */
    roomData: RoomData | null;
    readErrorCode: ErrorCode | null;
    /** From 0 to 1 while it uploads, otherwise null. */
    uploadFraction: number | null;
};

export type PendingScanState = 'unreadable' | 'uploading' | 'needsProject' | 'draft' | 'waiting';

const DESTINATION_ERROR_CODES: (ErrorCode | null)[] = ['project_unavailable', 'permission_denied'];

export const getScanDestination = ({ workspaceId, id, name }: Project): ScanDestination => ({
    workspaceId,
    projectId: id,
    projectName: name,
});

export const createManifest = (destination: ScanDestination | null): Manifest => ({
    destination,
    name: null,
    capturedAt: Date.now(),
    status: 'draft',
    uploadErrorCode: null,
});

export const getPendingScanState = (scan: PendingScan): PendingScanState => {
    if (scan.roomData === null) return 'unreadable';
    if (scan.uploadFraction !== null) return 'uploading';
    if (scan.destination === null || DESTINATION_ERROR_CODES.includes(scan.uploadErrorCode)) return 'needsProject';
    return scan.status === 'draft' ? 'draft' : 'waiting';
};

export const getPendingScanName = ({ name, roomData }: PendingScan): string => {
    if (name !== null) return name;
    const rooms = roomData === null ? [] : nameRooms(roomData);
    return rooms.length > 1 ? `${rooms.length} rooms` : (rooms[0]?.name ?? 'Room scan');
};
