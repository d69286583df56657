import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { setNetworkEnabled } from '@/api/actions/setNetworkEnabled';
import { writeCacheFile } from '@/api/deviceFiles';
import { getOwnMembershipsQuery } from '@/api/queries/accountQueries';
import { getLastSyncTimeFile } from '@/api/queries/lastSyncTime';
import { useLiveState } from '@/hooks/live/useLiveState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { createRequiredContext } from './createRequiredContext';
import { useLiveQueryStore } from './liveQueries';
import { useServices } from './services';

/** A connection that is up but has not answered for this long counts as offline. */
const SERVER_TIMEOUT_MS = 10_000;
const SYNC_TIME_INTERVAL_MS = 60_000;

const [OfflineContext, useIsOffline] = createRequiredContext<boolean>('OfflineContext');

export { useIsOffline };

export const ConnectionProvider = ({ children }: PropsWithChildren): ReactNode => {
    const services = useServices();
    const { userId } = useLiveQueryStore();
    const [isConnected, setIsConnected] = useState(true);
    const [hasTimedOut, setHasTimedOut] = useState(false);
    // The membership listener runs for as long as the user is signed in, so it shows whether the server answers.
    const isServerAnswering = useLiveState(getOwnMembershipsQuery(userId))?.isConfirmed ?? false;

    useEffect(() => services.connectivity.subscribe(setIsConnected), [services]);

    useEffect(() => {
        if (isConnected) return;
        void setNetworkEnabled(services, false);
        return () => void setNetworkEnabled(services, true);
    }, [isConnected, services]);

    useEffect(() => {
        if (isServerAnswering || !isConnected) return;
        const timer = setTimeout(() => setHasTimedOut(true), SERVER_TIMEOUT_MS);
        return () => {
            clearTimeout(timer);
            setHasTimedOut(false);
        };
    }, [isServerAnswering, isConnected]);

    useEffect(() => {
        if (!isServerAnswering) return;
        const saveSyncTime = (): Promise<void> =>
            writeCacheFile(services.deviceStorage, getLastSyncTimeFile(userId), Date.now());
        void saveSyncTime();
        const timer = setInterval(saveSyncTime, SYNC_TIME_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [isServerAnswering, services, userId]);

    const isOffline = !isConnected || hasTimedOut;
    useAnnouncement(isOffline ? "You're offline." : null);

    return <OfflineContext value={isOffline}>{children}</OfflineContext>;
};
