import type { ReactNode } from 'react';

import CloudCheck from 'lucide-react-native/icons/cloud-check';

import MessageView from '@/components/primitives/MessageView';
import DetailScreen from '@/components/shell/DetailScreen';
import RecordList from '@/components/shell/RecordList';
import { usePendingScansQuery } from '@/hooks/queries/usePendingScansQuery';

import PendingScanCard from './PendingScanCard';
import { SCAN_CARD_SKELETON } from './ScanCard';

const PendingScansScreen = (): ReactNode => (
    <DetailScreen title="Pending scans" subtitle="Only on this device">
        <RecordList
            result={usePendingScansQuery()}
            skeletonStyle={SCAN_CARD_SKELETON}
            renderItem={(scan) => <PendingScanCard key={scan.id} scan={scan} isProjectShown />}
            empty={
                <MessageView
                    icon={CloudCheck}
                    title="Nothing to upload"
                    text="Scans wait here until they are safely stored in their project."
                />
            }
        />
    </DetailScreen>
);

export default PendingScansScreen;
