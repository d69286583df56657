import { useMemo } from 'react';

import type { Client } from '@/domain/records/client';

import type { LiveRecord, QueryResult } from '../live/types';
import { useSearch } from '../useSearch';
import { useClientsQuery } from './useClientsQuery';

// Hermes builds a new platform collator for each call of `localeCompare`.
const nameCollator = new Intl.Collator();

const getSearchText = ({ name, contact }: Client): string => `${name} ${contact ?? ''}`;

/** The clients whose name or contact matches, in name order. */
export const useClientSearch = (searchText: string): QueryResult<LiveRecord<'clients'>[]> => {
    const result = useClientsQuery();
    const sortedClients = useMemo(
        () => result.data && [...result.data].sort((first, second) => nameCollator.compare(first.name, second.name)),
        [result.data],
    );
    return { ...result, data: useSearch(sortedClients, searchText, getSearchText) };
};
