import type { ReactNode } from 'react';

import Armchair from 'lucide-react-native/icons/armchair';
import SearchX from 'lucide-react-native/icons/search-x';

import MessageView from '@/components/primitives/MessageView';
import type { CatalogFilter } from '@/hooks/useCatalogFilter';

const CatalogEmptyView = ({ filter }: { filter: CatalogFilter }): ReactNode =>
    filter.categories.length === 0 ? (
        <MessageView
            icon={Armchair}
            title="No products yet"
            text="Products and finishes appear here once they are added."
        />
    ) : (
        <MessageView icon={SearchX} title="No matches" text="Try another name, category or finish." />
    );

export default CatalogEmptyView;
