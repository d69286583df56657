import { useState } from 'react';

import { FIRST_PAGE_SIZE, getQueryName, type ListQuery } from '@/api/live/recordQuery';
import type { CollectionName } from '@/domain/collections';

import type { LiveRecord, PagedResult } from './types';
import { useLiveList } from './useLiveList';

/** A live, newest-first list that loads more on demand. The limit doubles, so total reads stay linear in the rows. */
export const usePagedList = <Name extends CollectionName>(
    query: ListQuery<Name> | null,
): PagedResult<LiveRecord<Name>> => {
    const queryName = query && getQueryName(query);
    const [extension, setExtension] = useState({ queryName, limit: FIRST_PAGE_SIZE });
    const limit = extension.queryName === queryName ? extension.limit : FIRST_PAGE_SIZE;
    const result = useLiveList(query && { ...query, limit });
    const hasMore = result.data?.length === limit;

    const loadMore = (): void => {
        if (hasMore) setExtension({ queryName, limit: limit * 2 });
    };
    return { ...result, hasMore, loadMore };
};
