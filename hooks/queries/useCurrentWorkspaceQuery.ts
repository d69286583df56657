import { useCallback, useEffect, useMemo, useState } from 'react';

import { forgetDeletedAccount } from '@/api/actions/forgetDeletedAccount';
import { useQuery } from '@tanstack/react-query';

import { purgeFormerWorkspaces } from '@/api/actions/purgeFormerWorkspaces';
import { callOperation } from '@/api/callOperation';
import { getScopeKey } from '@/api/live/liveQueryOptions';
import { getOwnMembershipsQuery, getProfileQuery } from '@/api/queries/accountQueries';
import { updateRecord } from '@/api/writeRecords';
import { useAuth } from '@/context/auth';
import { useLiveQueryStore } from '@/context/liveQueries';
import { useServices } from '@/context/services';
import type { CurrentWorkspace } from '@/context/workspace';
import { getErrorCode } from '@/domain/errors/DomainError';

import type { QueryResult } from '../live/types';
import { useLiveState } from '../live/useLiveState';

/** Loads the user's profile and memberships and picks the open workspace. A new account gets both from the server. */
export const useCurrentWorkspaceQuery = (): QueryResult<CurrentWorkspace> => {
    const services = useServices();
    const store = useLiveQueryStore();
    const { userId } = store;
    const { newAccountName } = useAuth();
    const profileState = useLiveState(getProfileQuery(userId));
    const membershipState = useLiveState(getOwnMembershipsQuery(userId));
    const profile = profileState?.page?.records[0];
    const memberships = membershipState?.page?.records;
    const areMembershipsConfirmed = membershipState?.isConfirmed ?? false;

    const initialization = useQuery({
        queryKey: [...getScopeKey(userId, null), 'initializeAccount'],
        queryFn: () => callOperation(services, 'initializeAccount', { name: newAccountName }),
        enabled: areMembershipsConfirmed && memberships?.length === 0,
    });

    const isAccountDeleted = getErrorCode(initialization.failureReason) === 'account_deleted';
    useEffect(() => {
        if (isAccountDeleted) forgetDeletedAccount(services, store).catch(console.warn);
    }, [isAccountDeleted, services, store]);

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
