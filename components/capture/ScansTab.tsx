import type { ReactNode } from 'react';

import ScanIcon from 'lucide-react-native/icons/scan';

import InlineNotice from '@/components/primitives/InlineNotice';
import MessageView from '@/components/primitives/MessageView';
import RecordList from '@/components/shell/RecordList';
import type { Project } from '@/domain/records/project';
import { useProjectScanList } from '@/hooks/queries/useProjectScanList';
import { usePermission } from '@/hooks/usePermission';
import { useRoomScanner } from '@/hooks/useRoomScanner';

import PendingScanCard from './PendingScanCard';
import { SCAN_CARD_MIN_WIDTH, SCAN_CARD_SKELETON } from './ScanCard';
import SyncedScanCard from './SyncedScanCard';

const ScansTab = ({ project }: { project: Project }): ReactNode => {
    const result = useProjectScanList(project.id);
    const hasSensor = useRoomScanner() !== null;
    const canScan = usePermission('captureScan') && hasSensor;

    const emptyText = canScan
        ? 'Tap Scan to measure a room. It works without a signal.'
        : 'Rooms scanned with an iPhone Pro or iPad Pro appear here, with their plans and measurements.';

    return (
        <RecordList
            result={result}
            minColumnWidth={SCAN_CARD_MIN_WIDTH}
            skeletonStyle={SCAN_CARD_SKELETON}
            header={hasSensor ? undefined : <InlineNotice text="Capture needs a depth sensor" />}
            empty={<MessageView icon={ScanIcon} title="No scans yet" text={emptyText} />}
            renderItem={(scan) =>
                scan.status === 'synced' ? (
                    <SyncedScanCard scan={scan} />
                ) : (
                    <PendingScanCard key={scan.id} scan={scan} />
                )
            }
        />
    );
};

export default ScansTab;
