import { z } from 'zod';

import type { DeviceStorage } from '@/services/types';

/** A JSON file on the device, stored as `{ formatVersion, content }`. */
export type DeviceFile<Content> = { path: string; formatVersion: number; schema: z.ZodType<Content> };

/** Resolves to null when the file does not exist. Rejects when it is damaged or has another format version. */
export const readDeviceFile = async <Content>(
    deviceStorage: DeviceStorage,
    { path, formatVersion, schema }: DeviceFile<Content>,
): Promise<Content | null> => {
    const text = await deviceStorage.readText(path);
    if (text === null) return null;
    const { content } = z
        .object({ formatVersion: z.literal(formatVersion), content: z.unknown() })
        .parse(JSON.parse(text));
    return schema.parse(content);
};

/** For files that can be fetched again: an unreadable one counts as missing. */
export const readCacheFile = <Content>(
    deviceStorage: DeviceStorage,
    file: DeviceFile<Content>,
): Promise<Content | null> =>
    readDeviceFile(deviceStorage, file).catch((error: unknown) => {
        console.warn(`Ignoring unreadable cache file ${file.path}`, error);
        return null;
    });

export const writeDeviceFile = <Content>(
    deviceStorage: DeviceStorage,
    { path, formatVersion }: DeviceFile<Content>,
    content: Content,
): Promise<void> => deviceStorage.writeText(path, JSON.stringify({ formatVersion, content }));

/** A failed write only costs a later refetch, so it is logged and not thrown. */
export const writeCacheFile = <Content>(
    deviceStorage: DeviceStorage,
    file: DeviceFile<Content>,
    content: Content,
): Promise<void> =>
    writeDeviceFile(deviceStorage, file, content).catch((error: unknown) =>
        console.warn(`Could not write cache file ${file.path}`, error),
    );
