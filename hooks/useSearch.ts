import { useDeferredValue, useMemo } from 'react';

import { buildSearchIndex, searchIndex } from '@/domain/search';

/** Filters `items` by `searchText`. `getText` must keep its identity between renders, or the index is rebuilt. */
export const useSearch = <Item>(
    items: Item[] | undefined,
    searchText: string,
    getText: (item: Item) => string,
): Item[] | undefined => {
    const index = useMemo(() => items && buildSearchIndex(items, getText), [items, getText]);
    const deferredText = useDeferredValue(searchText);
    return useMemo(() => index && searchIndex(index, deferredText), [index, deferredText]);
};
