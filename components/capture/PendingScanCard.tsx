import type { ComponentProps, ReactNode } from 'react';

import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';

import ActionButton from '@/components/primitives/ActionButton';
import type StatusBadge from '@/components/primitives/StatusBadge';
import {
    getPendingScanName,
    getPendingScanState,
    type PendingScan,
    type PendingScanState,
} from '@/domain/pendingScans/pendingScan';
import { useUploadPendingScan } from '@/hooks/mutations/useUploadPendingScan';

import PendingScanStatus from './PendingScanStatus';
import ScanCard from './ScanCard';
import { usePendingScanPrompts } from './usePendingScanPrompts';

const BADGES: Record<PendingScanState, ComponentProps<typeof StatusBadge>> = {
    draft: { label: 'To review', tone: 'info', icon: PencilRuler },
    waiting: { label: 'Pending', tone: 'warning', icon: CloudOff },
    needsProject: { label: 'Pending', tone: 'warning', icon: CloudOff },
    uploading: { label: 'Uploading', tone: 'info', icon: CloudUpload },
    unreadable: { label: "Can't be read", tone: 'danger', icon: CircleAlert },
};

type PendingScanCardProps = { scan: PendingScan; isProjectShown?: boolean };

const PendingScanCard = ({ scan, isProjectShown = false }: PendingScanCardProps): ReactNode => {
    const router = useRouter();
    const upload = useUploadPendingScan();
    const { promptMove } = usePendingScanPrompts(scan);
    const state = getPendingScanState(scan);

    const openScan = (): void => router.push(`/pending-scans/${scan.id}`);
    const action = {
        draft: { label: 'Review', onPress: openScan },
        waiting: { label: 'Retry', onPress: () => upload.mutate(scan.id) },
        needsProject: { label: 'Move', onPress: promptMove },
        uploading: null,
        unreadable: null,
    }[state];

    return (
        <ScanCard
            name={getPendingScanName(scan)}
            projectName={isProjectShown ? scan.destination?.projectName : undefined}
            roomData={scan.roomData}
            capturedAt={scan.capturedAt}
            badge={BADGES[state]}
            action={action && <ActionButton {...action} variant="secondary" />}
            onPress={openScan}
        >
            <PendingScanStatus scan={scan} />
        </ScanCard>
    );
};

export default PendingScanCard;
