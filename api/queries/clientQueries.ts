import { collection, count, getAggregateFromServer, query, sum, where } from 'firebase/firestore';

import type { StageTotals } from '@/domain/clients/stages';
import type { Stage } from '@/domain/records/opportunity';
import type { Backend } from '@/services/types';

import { throwDomainError } from '../convertFirebaseError';
import type { DocumentQuery, ListQuery } from '../live/recordQuery';

export const getClientsQuery = (workspaceId: string): ListQuery<'clients'> => ({
    collectionName: 'clients',
    workspaceId,
    isSearchList: true,
});

export const getClientQuery = (workspaceId: string, clientId: string): DocumentQuery<'clients'> => ({
    collectionName: 'clients',
    workspaceId,
    id: clientId,
});

export const getClientProjectsQuery = (workspaceId: string, clientId: string): ListQuery<'projects'> => ({
    collectionName: 'projects',
    workspaceId,
    filters: { clientId },
    newestFirstBy: 'updatedAt',
});

export const getClientOpportunitiesQuery = (workspaceId: string, clientId: string): ListQuery<'opportunities'> => ({
    collectionName: 'opportunities',
    workspaceId,
    filters: { clientId },
    newestFirstBy: 'updatedAt',
});

export const getStageOpportunitiesQuery = (workspaceId: string, stage: Stage): ListQuery<'opportunities'> => ({
    collectionName: 'opportunities',
    workspaceId,
    filters: { stage },
    newestFirstBy: 'updatedAt',
});

export const fetchStageTotals = async (
    { firebase }: Backend,
    { workspaceId, stage }: { workspaceId: string; stage: Stage },
): Promise<StageTotals> => {
    const opportunities = query(
        collection(firebase.firestore, 'opportunities'),
        where('workspaceId', '==', workspaceId),
        where('stage', '==', stage),
    );
    const aggregates = { count: count(), totalMinorUnits: sum('valueMinorUnits') };
    return (await getAggregateFromServer(opportunities, aggregates).catch(throwDomainError)).data();
};
