import { useCallback, useEffect, useMemo, useState } from 'react';

import { orderBy } from 'es-toolkit';

import type { Project, ProjectStatus } from '@/domain/records/project';

import type { LiveRecord, QueryResult } from '../live/types';
import { useSearch } from '../useSearch';
import { useAllProjectsQuery } from './useAllProjectsQuery';
import { useClientNames } from './useClientNames';

/** The whole list loads after this delay, so that it does not compete with the first page and its images. */
const BACKGROUND_LOAD_DELAY_MS = 3000;

/** Searches every project by its name and its client's name, on the device. */
export const useProjectSearch = (
    searchText: string,
    status: ProjectStatus | 'all',
): QueryResult<LiveRecord<'projects'>[]> => {
    const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setHasDelayElapsed(true), BACKGROUND_LOAD_DELAY_MS);
        return () => clearTimeout(timer);
    }, []);

    const result = useAllProjectsQuery({ isEnabled: hasDelayElapsed || searchText !== '' });
    const clientNames = useClientNames();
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
