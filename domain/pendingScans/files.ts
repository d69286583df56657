import { getUserDirectory } from '../devicePaths';

export type PendingScanReference = { userId: string; localId: string };

export const MANIFEST_FILE_NAME = 'manifest.json';

/** The stem of the whole capture's two files. `modules/room-scanner` writes these names. */
const CAPTURE_STEM = 'capture';

export const CAPTURE_CONTENT_TYPE = 'application/json';
export const MODEL_CONTENT_TYPE = 'model/vnd.usdz+zip';

export const getCaptureFileName = (stem = CAPTURE_STEM): string => `${stem}.json`;

export const getModelFileName = (stem = CAPTURE_STEM): string => `${stem}.usdz`;

export const isModelFileName = (fileName: string): boolean => fileName.endsWith('.usdz');

export const getRoomStem = (roomNumber: number): string => `room-${roomNumber}`;

/** The numbers of the rooms that have their own JSON among `fileNames`, in ascending order. */
export const listRoomNumbers = (fileNames: string[]): number[] =>
    fileNames
        .flatMap((fileName) => /^room-(\d+)\.json$/.exec(fileName)?.[1] ?? [])
        .map(Number)
        .sort((first, second) => first - second);

export const getPendingScansDirectory = (userId: string): string => `${getUserDirectory(userId)}/scans`;

export const getPendingScanDirectory = ({ userId, localId }: PendingScanReference): string =>
    `${getPendingScansDirectory(userId)}/${localId}`;

export const getPendingScanPath = (reference: PendingScanReference, fileName: string): string =>
    `${getPendingScanDirectory(reference)}/${fileName}`;
