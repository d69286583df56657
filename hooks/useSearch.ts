import { useMemo } from 'react';

import { once } from 'es-toolkit';

import { buildSearchIndex, searchIndex } from '@/domain/search';

/** Filters `items` by `searchText`. `getText` must keep its identity between renders, or the index is rebuilt. */
export const useSearch = <Item>(
    items: Item[] | undefined,
    searchText: string,
    getText: (item: Item) => string,
): Item[] | undefined => {
    // Built by the first search, so that a list that is only browsed does not pay for it.
    const getIndex = useMemo(() => items && once(() => buildSearchIndex(items, getText)), [items, getText]);
    // Not deferred: FlashList changes its state while it renders, so an interrupted render leaves rows without items.
    return useMemo(
        () => (getIndex && searchText !== '' ? searchIndex(getIndex(), searchText) : items),
        [items, getIndex, searchText],
    );
};
