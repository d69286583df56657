import { useMemo, useState } from 'react';

import { getCatalogSearchText, listCategories } from '@/domain/catalog/catalogItems';
import type { CatalogItem } from '@/domain/records/catalogItem';

import type { QueryResult } from './live/types';
import { useCatalogFirstPage } from './queries/useCatalogFirstPage';
import { useCatalogQuery } from './queries/useCatalogQuery';
import { useSearch } from './useSearch';

export type CatalogFilter = {
    result: QueryResult<CatalogItem[]>;
    searchText: string;
    setSearchText: (searchText: string) => void;
    categories: string[];
    /** Null selects every category. */
    category: string | null;
    setCategory: (category: string | null) => void;
};

export const useCatalogFilter = (): CatalogFilter => {
    const catalog = useCatalogQuery();
    const [searchText, setSearchText] = useState('');
    const [category, setCategory] = useState<string | null>(null);
    const categories = useMemo(() => listCategories(catalog.data ?? []), [catalog.data]);
    const matches = useSearch(catalog.data, searchText, getCatalogSearchText);
    const data = useMemo(
        () => (category === null ? matches : matches?.filter((item) => item.category === category)),
        [matches, category],
    );
    const firstPage = useCatalogFirstPage({ isEnabled: catalog.isDownloading });
    const result = { ...catalog, data: data ?? (searchText === '' ? firstPage : undefined) };
    return { result, searchText, setSearchText, categories, category, setCategory };
};
