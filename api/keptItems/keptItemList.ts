import { queryOptions, type UnusedSkipTokenOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { getKeptMediaDirectory, getKeptMediaPath, getWorkspaceCacheDirectory } from '@/domain/devicePaths';
import { DomainError } from '@/domain/errors/DomainError';
import {
    isSameItem,
    keptItemSchema,
    MAX_KEPT_ITEM_COUNT,
    type KeptItem,
    type KeptItemReference,
    type KeptItemSummary,
} from '@/domain/keptItems';

import { readCacheFile, readDeviceFile, writeDeviceFile, type DeviceFile } from '../deviceFiles';
import type { LiveQueryStore } from '../live/createLiveQueryStore';
import { getScopeKey } from '../live/liveQueryOptions';

export type KeptItemScope = LiveQueryStore & { workspaceId: string };

const getKeptItemsFile = (scope: KeptItemScope): DeviceFile<KeptItem[]> => ({
    path: `${getWorkspaceCacheDirectory(scope)}/kept-items.json`,
    formatVersion: 1,
    schema: z.array(keptItemSchema),
});

/** The React Query key of one item's `sync` run or `transfer` state. Without `reference`, it matches every item's. */
export const getKeptItemKey = (
    { userId, workspaceId }: KeptItemScope,
    entryName: 'sync' | 'transfer',
    reference?: KeptItemReference,
): unknown[] => [
    ...getScopeKey(userId, workspaceId),
    'keptItem',
    entryName,
    ...(reference ? [reference.collectionName, reference.id] : []),
];

/** Without `reference`, every item syncs again. */
export const restartKeptItemSync = (scope: KeptItemScope, reference?: KeptItemReference): void =>
    void scope.queryClient.invalidateQueries({ queryKey: getKeptItemKey(scope, 'sync', reference) });

export const getKeptItemsOptions = (
    scope: KeptItemScope,
): UnusedSkipTokenOptions<KeptItem[], Error, KeptItem[], unknown[]> =>
    queryOptions({
        queryKey: [...getScopeKey(scope.userId, scope.workspaceId), 'keptItems'],
        queryFn: async () => (await readCacheFile(scope.deviceStorage, getKeptItemsFile(scope))) ?? [],
        staleTime: 'static',
        gcTime: 0,
    });

const changeKeptItems = async (scope: KeptItemScope, change: (items: KeptItem[]) => KeptItem[]): Promise<void> => {
    const options = getKeptItemsOptions(scope);
    await scope.queryClient.ensureQueryData(options);
    const items = scope.queryClient.setQueryData<KeptItem[]>(options.queryKey, (oldItems = []) => change(oldItems));
    await writeDeviceFile(scope.deviceStorage, getKeptItemsFile(scope), items ?? []);
};

/** Removes the media that no kept item needs. It reads the list from its file, which a sign-out has removed. */
export const removeUnusedMedia = async (scope: KeptItemScope): Promise<void> => {
    const { deviceStorage } = scope;
    const directory = getKeptMediaDirectory(scope);
    const storedPaths = (await deviceStorage.listDirectory(directory)).map((fileName) => `${directory}/${fileName}`);
    const items = (await readDeviceFile(deviceStorage, getKeptItemsFile(scope))) ?? [];
    if (items.length === 0) return deviceStorage.remove(directory);

    const usedPaths = new Set(
        items.flatMap(({ storageKeys }) => storageKeys.map((key) => getKeptMediaPath(scope, key))),
    );
    for (const path of storedPaths) if (!usedPaths.has(path)) await deviceStorage.remove(path);
};

/** Only lists the item. `syncKeptItem` downloads it. */
export const addKeptItem = (scope: KeptItemScope, summary: KeptItemSummary): Promise<void> =>
    changeKeptItems(scope, (items) => {
        if (items.some((item) => isSameItem(item, summary))) return items;
        if (items.length >= MAX_KEPT_ITEM_COUNT) {
            throw new DomainError('too_many_kept_items', `${items.length} items are kept already`);
        }
        return [{ ...summary, storageKeys: [], byteSize: 0, isComplete: false }, ...items];
    });

export const updateKeptItem = (scope: KeptItemScope, changes: KeptItemReference & Partial<KeptItem>): Promise<void> =>
    changeKeptItems(scope, (items) =>
        items.map((item) => (isSameItem(item, changes) ? { ...item, ...changes } : item)),
    );

export const removeKeptItem = async (scope: KeptItemScope, reference: KeptItemReference): Promise<void> => {
    await changeKeptItems(scope, (items) => items.filter((item) => !isSameItem(item, reference)));
    await removeUnusedMedia(scope);
};
