import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import CatalogItemScreen from '@/components/catalog/CatalogItemScreen';

const CatalogItemRoute = (): ReactNode => (
    <CatalogItemScreen itemId={useLocalSearchParams<{ itemId: string }>().itemId} />
);

export default CatalogItemRoute;
