import { queryOptions, type UnusedSkipTokenOptions } from '@tanstack/react-query';

import { ACTIVE_JOB_STATUSES } from '@/domain/records/generationJob';
import type { Backend } from '@/services/types';

import { callOperation } from '../callOperation';
import type { DocumentQuery, ListQuery } from '../live/recordQuery';
import type { ProjectScope } from './projectQueries';

const PROCESSOR_NAME_LIFETIME_MS = 10 * 60_000;

export const PROCESSOR_NAME_QUERY_KEY = ['processorName'];

export const getJobsQuery = (workspaceId: string): ListQuery<'generationJobs'> => ({
    collectionName: 'generationJobs',
    workspaceId,
    newestFirstBy: 'createdAt',
});

export const getProjectJobsQuery = ({ workspaceId, projectId }: ProjectScope): ListQuery<'generationJobs'> => ({
    ...getJobsQuery(workspaceId),
    filters: { projectId },
});

export const getActiveJobsQuery = (workspaceId: string, ownerId: string): ListQuery<'generationJobs'> => ({
    ...getJobsQuery(workspaceId),
    filters: { ownerId, status: ACTIVE_JOB_STATUSES },
});

export const getJobQuery = (workspaceId: string, jobId: string): DocumentQuery<'generationJobs'> => ({
    collectionName: 'generationJobs',
    workspaceId,
    id: jobId,
});

export const getJobRequestQuery = (workspaceId: string, requestId: string): DocumentQuery<'jobRequests'> => ({
    collectionName: 'jobRequests',
    workspaceId,
    id: requestId,
});

export const getProjectJobRequestsQuery = ({ workspaceId, projectId }: ProjectScope): ListQuery<'jobRequests'> => ({
    collectionName: 'jobRequests',
    workspaceId,
    filters: { projectId },
});

export const getConsentsQuery = (userId: string): ListQuery<'consents'> => ({
    collectionName: 'consents',
    workspaceId: null,
    filters: { userId },
});

export const getProcessorNameOptions = (backend: Backend): UnusedSkipTokenOptions<string, Error, string, string[]> =>
    queryOptions({
        queryKey: PROCESSOR_NAME_QUERY_KEY,
        queryFn: async () => (await callOperation(backend, 'getProcessorName', {})).processorName,
        staleTime: PROCESSOR_NAME_LIFETIME_MS,
    });
