import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';

import DetailScreen from '@/components/shell/DetailScreen';
import type { Scan } from '@/domain/records/scan';
import { useAddScanSnapshot } from '@/hooks/mutations/useAddScanSnapshot';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { usePermission } from '@/hooks/usePermission';
import { formatDay } from '@/util/dates';
import { joinDetails } from '@/util/text';

import ScanViewer from './ScanViewer';
import SyncedScanActions from './SyncedScanActions';

const SyncedScanView = ({ scan }: { scan: Scan }): ReactNode => {
    const router = useRouter();
    const projectName = useProjectQuery(scan.projectId).data?.name;
    const canOpenStudio = usePermission('editContent');
    const addSnapshot = useAddScanSnapshot(scan);
    const studioAction = {
        isBusy: addSnapshot.isPending,
        onSnapshot: (jpegDataUri: string) =>
            addSnapshot.mutate(jpegDataUri, { onSuccess: (assetId) => router.push(`/studio/${assetId}`) }),
    };

    return (
        <DetailScreen
            title={scan.name}
            subtitle={joinDetails(projectName, formatDay(scan.capturedAt))}
            actions={<SyncedScanActions scan={scan} projectName={projectName} />}
        >
            <ScanViewer roomData={scan.roomData} studioAction={canOpenStudio ? studioAction : undefined} />
        </DetailScreen>
    );
};

export default SyncedScanView;
