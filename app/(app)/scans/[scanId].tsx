import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import SyncedScanScreen from '@/components/scans/SyncedScanScreen';

const ScanRoute = (): ReactNode => {
    const { scanId } = useLocalSearchParams<{ scanId: string }>();
    return <SyncedScanScreen scanId={scanId} />;
};

export default ScanRoute;
