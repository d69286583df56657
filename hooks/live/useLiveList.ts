import { useMemo } from 'react';

import type { ListQuery } from '@/api/live/recordQuery';
import type { CollectionName } from '@/domain/collections';

import type { LiveRecord, QueryResult } from './types';
import { useLiveState } from './useLiveState';
import { useRefresh } from './useRefresh';

/** A live list that also opens offline. For a list that grows without bound, use `usePagedList`. */
export const useLiveList = <Name extends CollectionName>(
    query: ListQuery<Name> | null,
): QueryResult<LiveRecord<Name>[]> => {
    const state = useLiveState(query);
    const records = state?.page?.records;
    const limit = query?.limit;
    const data = useMemo(() => records?.slice(0, limit), [records, limit]);
    const isReadingDevice = query !== null && state === undefined;
    return { data, error: state?.error ?? null, isReadingDevice, refresh: useRefresh(query) };
};
