import { useCallback, useEffect, useMemo, useState } from 'react';

import { purgeFormerWorkspaces } from '@/api/actions/purgeFormerWorkspaces';
import { getOwnMembershipsQuery, getProfileQuery } from '@/api/queries/accountQueries';
import { updateRecord } from '@/api/writeRecords';
import { useLiveQueryStore } from '@/context/liveQueries';
import { useServices } from '@/context/services';
import type { CurrentWorkspace } from '@/context/workspace';

import type { QueryResult } from '../live/types';
import { useLiveState } from '../live/useLiveState';
import { useAccountInitialization } from './useAccountInitialization';

/** Loads the user's profile and memberships and picks the open workspace. A new account gets both from the server. */
export const useCurrentWorkspaceQuery = (): QueryResult<CurrentWorkspace> => {
    const services = useServices();
    const store = useLiveQueryStore();
    const { userId } = store;
    const profileState = useLiveState(getProfileQuery(userId));
    const membershipState = useLiveState(getOwnMembershipsQuery(userId));
    const profile = profileState?.page?.records[0];
    const memberships = membershipState?.page?.records;
    const areMembershipsConfirmed = membershipState?.isConfirmed ?? false;

    const initialization = useAccountInitialization({
        isEnabled: areMembershipsConfirmed && memberships?.length === 0,
    });

    useEffect(() => {
        if (!areMembershipsConfirmed || memberships === undefined) return;
        const workspaceIds = memberships.map(({ workspaceId }) => workspaceId);
        purgeFormerWorkspaces(services, store, workspaceIds).catch(console.warn);
    }, [areMembershipsConfirmed, memberships, services, store]);

    // The open workspace is remembered here, so that switching on another device does not move this one.
    const [openId, setOpenId] = useState<string>();
    const [requestedId, setRequestedId] = useState<string>();
    const membership =
        [requestedId, openId, profile?.lastWorkspaceId]
            .map((candidateId) => memberships?.find(({ workspaceId }) => workspaceId === candidateId))
            .find(Boolean) ?? memberships?.[0];
    if (profile && membership && membership.workspaceId !== openId) setOpenId(membership.workspaceId);

    const switchWorkspace = useCallback(
        (workspaceId: string) => {
            setRequestedId(workspaceId);
            updateRecord(services, 'users', { id: userId, lastWorkspaceId: workspaceId }).catch(console.warn);
        },
        [services, userId],
    );

    const data = useMemo(() => {
        if (!profile || !memberships || !membership) return undefined;
        const { workspaceId, role } = membership;
        return { userId, role, deviceClass: services.deviceClass, workspaceId, profile, memberships, switchWorkspace };
    }, [userId, profile, memberships, membership, services, switchWorkspace]);

    const refresh = async (): Promise<void> => {
        store.restartListeners();
        if (initialization.isError) await initialization.refetch();
    };
    return { data, error: profileState?.error ?? membershipState?.error ?? initialization.error, refresh };
};
