import type { ReactNode } from 'react';

import ScanViewer from '@/components/scans/ScanViewer';
import DetailScreen from '@/components/shell/DetailScreen';
import { getPendingScanName, type PendingScan } from '@/domain/pendingScans/pendingScan';
import { formatDay } from '@/util/dates';
import { joinDetails } from '@/util/text';

import PendingScanActions from './PendingScanActions';
import PendingScanFooter from './PendingScanFooter';
import UnreadableScanView from './UnreadableScanView';

const PendingScanView = ({ scan }: { scan: PendingScan }): ReactNode => {
    const { roomData, destination, status, capturedAt } = scan;
    const isInReview = status === 'draft' && roomData !== null;
    return (
        <DetailScreen
            title={isInReview ? 'Review scan' : getPendingScanName(scan)}
            subtitle={joinDetails(destination?.projectName, formatDay(capturedAt))}
            actions={roomData && <PendingScanActions scan={scan} roomData={roomData} />}
        >
            {roomData ? (
                <ScanViewer roomData={roomData} footer={<PendingScanFooter scan={scan} />} />
            ) : (
                <UnreadableScanView scan={scan} />
            )}
        </DetailScreen>
    );
};

export default PendingScanView;
