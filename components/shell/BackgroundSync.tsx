import type { ReactNode } from 'react';

import type { KeptItem } from '@/domain/keptItems';
import { useCatalogSync } from '@/hooks/queries/useCatalogSync';
import { useKeptItemsQuery } from '@/hooks/queries/useKeptItemsQuery';
import { useKeptItemSync } from '@/hooks/queries/useKeptItemSync';
import { useTabPrefetch } from '@/hooks/queries/useTabPrefetch';
import { useCanLoadInBackground } from '@/hooks/useCanLoadInBackground';

const TabSync = (): null => {
    useTabPrefetch();
    useCatalogSync();
    return null;
};

const KeptItemSync = ({ item }: { item: KeptItem }): null => {
    useKeptItemSync(item);
    return null;
};

/** Keeps the open workspace usable offline. It renders nothing, and leaves the first seconds to the first screen. */
const BackgroundSync = (): ReactNode => {
    const canLoad = useCanLoadInBackground();
    const keptItems = useKeptItemsQuery().data;
    if (!canLoad) return null;

    return (
        <>
            <TabSync />
            {keptItems?.map((item) => (
                <KeptItemSync key={`${item.collectionName}/${item.id}`} item={item} />
            ))}
        </>
    );
};

export default BackgroundSync;
