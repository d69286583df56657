import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import SofaScreen from '@/components/sofas/SofaScreen';

const SofaRoute = (): ReactNode => {
    const { sofaId } = useLocalSearchParams<{ sofaId: string }>();
    return <SofaScreen key={sofaId} sofaId={sofaId} />;
};

export default SofaRoute;
