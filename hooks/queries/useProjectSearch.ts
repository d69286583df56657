import { useCallback, useMemo } from 'react';

import { orderBy } from 'es-toolkit';

import type { Project, ProjectStatus } from '@/domain/records/project';

import type { LiveRecord, QueryResult } from '../live/types';
import { useCanLoadInBackground } from '../useCanLoadInBackground';
import { useSearch } from '../useSearch';
import { useAllProjectsQuery } from './useAllProjectsQuery';
import { useClientNames } from './useClientNames';

/** Searches every project by its name and its client's name, on the device. */
export const useProjectSearch = (
    searchText: string,
    status: ProjectStatus | 'all',
): QueryResult<LiveRecord<'projects'>[]> => {
    const isEnabled = useCanLoadInBackground() || searchText !== '';
    const result = useAllProjectsQuery({ isEnabled });
    const clientNames = useClientNames({ isEnabled });
    const candidates = useMemo(() => {
        const projects = result.data?.filter((project) => status === 'all' || project.status === status);
        return projects && orderBy(projects, ['updatedAt'], ['desc']);
    }, [result.data, status]);
    const getText = useCallback(
        ({ name, clientId }: Project) => `${name} ${clientNames.get(clientId) ?? ''}`,
        [clientNames],
    );
    return { ...result, data: useSearch(candidates, searchText, getText) };
};
