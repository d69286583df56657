import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import PendingScanScreen from '@/components/capture/PendingScanScreen';

const PendingScanRoute = (): ReactNode => {
    const { localId } = useLocalSearchParams<{ localId: string }>();
    return <PendingScanScreen localId={localId} />;
};

export default PendingScanRoute;
