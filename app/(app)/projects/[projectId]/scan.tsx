import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import CaptureScreen from '@/components/capture/CaptureScreen';
import PermissionGate from '@/components/shell/PermissionGate';

const CaptureRoute = (): ReactNode => {
    const { projectId } = useLocalSearchParams<{ projectId: string }>();
    return (
        <PermissionGate permission="captureScan" title="New scan">
            <CaptureScreen projectId={projectId} />
        </PermissionGate>
    );
};

export default CaptureRoute;
