import type { ReactNode } from 'react';

import { Stack, useLocalSearchParams } from 'expo-router';

import PermissionGate from '@/components/shell/PermissionGate';
import StudioScreen from '@/components/studio/StudioScreen';

const StudioRoute = (): ReactNode => {
    const { assetId } = useLocalSearchParams<{ assetId: string }>();
    return (
        <PermissionGate permission="editContent" title="Studio">
            {/* A stroke to the right must not swipe back. */}
            <Stack.Screen options={{ gestureEnabled: false }} />
            <StudioScreen assetId={assetId} />
        </PermissionGate>
    );
};

export default StudioRoute;
