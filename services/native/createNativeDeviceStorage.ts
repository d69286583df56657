import { Directory, File, Paths } from 'expo-file-system';

import { findCacheDirectory } from '@/domain/devicePaths';
import { backupExclusionModule } from '@/modules/backup-exclusion';

import type { DeviceStorage } from '../types';
import { copyUriToFile } from './files';

// A write is not atomic and an overwriting move deletes its destination first, so a replacement takes two renames:
// an incomplete file is "partial", and a complete one that has yet to replace the destination is "complete".
const PARTIAL_SUFFIX = '.partial';
const COMPLETE_SUFFIX = '.complete';

const locateFile = (path: string): File => new File(Paths.document, path);

/** Finishes a replacement that a killed app left between its two renames. */
const recoverFile = (path: string): File => {
    const completeFile = locateFile(path + COMPLETE_SUFFIX);
    if (completeFile.exists) completeFile.moveSync(locateFile(path), { overwrite: true });
    return locateFile(path);
};

/** The cache is not in the system's cache directory, which iOS may empty while the user relies on a kept item. */
const excludeCacheFromBackup = (path: string): void => {
    const cacheDirectory = findCacheDirectory(path);
    if (cacheDirectory !== null)
        backupExclusionModule?.excludeDirectory(new Directory(Paths.document, cacheDirectory).uri);
};

const commitPartialFile = (path: string): void => {
    locateFile(path + PARTIAL_SUFFIX).moveSync(locateFile(path + COMPLETE_SUFFIX), { overwrite: true });
    recoverFile(path);
    excludeCacheFromBackup(path);
};

export const createNativeDeviceStorage = (): DeviceStorage => ({
    readText: async (path) => {
        const file = recoverFile(path);
        return file.exists ? file.text() : null;
    },
    writeText: async (path, text) => {
        const partialFile = locateFile(path + PARTIAL_SUFFIX);
        partialFile.create({ intermediates: true, overwrite: true });
        partialFile.write(text);
        commitPartialFile(path);
    },
    getFile: async (path) => {
        const file = recoverFile(path);
        return file.exists ? { uri: file.uri, contentType: file.type, byteSize: file.size } : null;
    },
    saveFile: async (path, sourceUri) => {
        await copyUriToFile(sourceUri, locateFile(path + PARTIAL_SUFFIX));
        commitPartialFile(path);
    },
    listDirectory: async (path) => {
        const directory = new Directory(Paths.document, path);
        const names = directory.exists ? directory.list().map(({ name }) => name) : [];
        const completeNames = names.filter((name) => !name.endsWith(PARTIAL_SUFFIX));
        return [...new Set(completeNames.map((name) => name.replace(COMPLETE_SUFFIX, '')))];
    },
    remove: async (path) => {
        const directory = new Directory(Paths.document, path);
        const entry = directory.exists ? directory : recoverFile(path);
        if (entry.exists) entry.delete();
    },
});
