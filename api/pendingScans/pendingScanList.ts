import { queryOptions, type UnusedSkipTokenOptions } from '@tanstack/react-query';

import { getPendingScanDirectory } from '@/domain/pendingScans/files';
import type { Manifest, PendingScan } from '@/domain/pendingScans/pendingScan';

import { getScopeKey, type LiveQueryScope } from '../live/liveQueryOptions';
import { loadPendingScans } from './loadPendingScans';
import { writeManifest } from './manifestFile';

/** The directories are read once per sign-in. Every later change goes to the disk first and then to this entry. */
export const getPendingScansOptions = ({
    deviceStorage,
    userId,
}: LiveQueryScope): UnusedSkipTokenOptions<PendingScan[], Error, PendingScan[], unknown[]> =>
    queryOptions({
        queryKey: [...getScopeKey(userId, null), 'pendingScans'],
        queryFn: () => loadPendingScans(deviceStorage, { userId }),
        staleTime: 'static',
        gcTime: Infinity,
        structuralSharing: false,
    });

/** Does nothing after sign-out, which removes the entry. */
export const changeListedScans = (scope: LiveQueryScope, change: (scans: PendingScan[]) => PendingScan[]): void => {
    scope.queryClient.setQueryData<PendingScan[]>(
        getPendingScansOptions(scope).queryKey,
        (scans) => scans && change(scans),
    );
};

export const findListedScan = (scope: LiveQueryScope, localId: string): PendingScan | undefined =>
    scope.queryClient
        .getQueryData<PendingScan[]>(getPendingScansOptions(scope).queryKey)
        ?.find(({ id }) => id === localId);

export const changeListedScan = (scope: LiveQueryScope, localId: string, changes: Partial<PendingScan>): void =>
    changeListedScans(scope, (scans) => scans.map((scan) => (scan.id === localId ? { ...scan, ...changes } : scan)));

export const updatePendingScan = async (
    scope: LiveQueryScope,
    localId: string,
    changes: Partial<Manifest>,
): Promise<void> => {
    const scan = findListedScan(scope, localId);
    if (scan === undefined) return;
    await writeManifest(scope.deviceStorage, { userId: scope.userId, localId }, { ...scan, ...changes });
    changeListedScan(scope, localId, changes);
};

export const removePendingScan = async (scope: LiveQueryScope, localId: string): Promise<void> => {
    await scope.deviceStorage.remove(getPendingScanDirectory({ userId: scope.userId, localId }));
    changeListedScans(scope, (scans) => scans.filter(({ id }) => id !== localId));
};
