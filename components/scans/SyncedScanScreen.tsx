import type { ReactNode } from 'react';

import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import { useScanQuery } from '@/hooks/queries/useScanQuery';

import ScanViewerSkeleton from './ScanViewerSkeleton';
import SyncedScanView from './SyncedScanView';

const SyncedScanScreen = ({ scanId }: { scanId: string }): ReactNode => {
    const result = useScanQuery(scanId);
    if (result.data) return <SyncedScanView scan={result.data} />;

    return (
        <DetailScreen title="Scan">
            <QueryStateView result={result} skeleton={<ScanViewerSkeleton />} />
        </DetailScreen>
    );
};

export default SyncedScanScreen;
