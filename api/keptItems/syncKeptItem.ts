import { chunk, difference, Mutex, sum, union } from 'es-toolkit';

import { getKeptMediaPath } from '@/domain/devicePaths';
import { DomainError } from '@/domain/errors/DomainError';
import type { KeptItemReference } from '@/domain/keptItems';
import type { MediaStore } from '@/services/types';

import { downloadMoodboardRecords } from './downloadMoodboardRecords';
import { downloadProjectRecords } from './downloadProjectRecords';
import { removeKeptItem, removeUnusedMedia, updateKeptItem, type KeptItemScope } from './keptItemList';

/** The files of one batch are signed in one call and download in parallel. */
const BATCH_SIZE = 6;
const RECORD_DOWNLOADERS = { projects: downloadProjectRecords, moodboards: downloadMoodboardRecords };

/** Items sync one at a time, because two of them can need the same file. */
const syncMutex = new Mutex();

type SyncOptions = { mediaStore: MediaStore; signal: AbortSignal; onProgress: (fraction: number) => void };

const assertNotAborted = ({ aborted }: AbortSignal): void => {
    if (aborted) throw new DomainError('download_failed', 'the sync was aborted');
};

const measureStoredMedia = async (
    scope: KeptItemScope,
    storageKeys: string[],
): Promise<{ missingKeys: string[]; byteSize: number }> => {
    const files = await Promise.all(
        storageKeys.map((key) => scope.deviceStorage.getFile(getKeptMediaPath(scope, key))),
    );
    return {
        missingKeys: storageKeys.filter((_, index) => files[index] === null),
        byteSize: sum(files.map((file) => file?.byteSize ?? 0)),
    };
};

/** A file that fails does not stop the others. */
const downloadMedia = async (
    scope: KeptItemScope,
    storageKeys: string[],
    { mediaStore, signal, onFileDone }: Omit<SyncOptions, 'onProgress'> & { onFileDone: () => void },
): Promise<void> => {
    const downloadFile = async (storageKey: string): Promise<void> => {
        await scope.deviceStorage.saveFile(getKeptMediaPath(scope, storageKey), await mediaStore.getUrl(storageKey));
        onFileDone();
    };
    for (const batch of chunk(storageKeys, BATCH_SIZE)) {
        await Promise.allSettled(batch.map(downloadFile));
        assertNotAborted(signal);
    }
};

const downloadItem = async (
    scope: KeptItemScope,
    reference: KeptItemReference,
    { onProgress, ...options }: SyncOptions,
): Promise<void> => {
    const content = await RECORD_DOWNLOADERS[reference.collectionName](scope, reference.id);
    assertNotAborted(options.signal);
    if (content === null) return removeKeptItem(scope, reference);

    const { requiredKeys, optionalKeys, name, cover } = content;
    const storageKeys = union(requiredKeys, optionalKeys);
    const saveStatus = async (): Promise<{ missingKeys: string[]; isComplete: boolean }> => {
        const { missingKeys, byteSize } = await measureStoredMedia(scope, storageKeys);
        const isComplete = difference(missingKeys, difference(optionalKeys, requiredKeys)).length === 0;
        assertNotAborted(options.signal);
        await updateKeptItem(scope, { ...reference, name, cover, storageKeys, byteSize, isComplete });
        return { missingKeys, isComplete };
    };

    // The keys are saved before their files exist, so that removing another item cannot delete those files.
    const { missingKeys } = await saveStatus();
    if (missingKeys.length === 0) return;

    let storedCount = storageKeys.length - missingKeys.length;
    const onFileDone = (): void => {
        storedCount += 1;
        onProgress(storedCount / storageKeys.length);
    };
    onProgress(storedCount / storageKeys.length);
    await downloadMedia(scope, missingKeys, { ...options, onFileDone });

    if (!(await saveStatus()).isComplete) {
        throw new DomainError(
            'download_failed',
            `stored ${storedCount} of ${storageKeys.length} files of ${reference.id}`,
        );
    }
};

/** Brings a kept item up to date, skipping the files that the device has. Removes an item that was deleted. */
export const syncKeptItem = async (
    scope: KeptItemScope,
    reference: KeptItemReference,
    options: SyncOptions,
): Promise<void> => {
    await syncMutex.acquire();
    try {
        assertNotAborted(options.signal);
        await downloadItem(scope, reference, options);
    } finally {
        await removeUnusedMedia(scope).catch(console.warn);
        syncMutex.release();
    }
};
