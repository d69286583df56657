import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import PermissionGate from '@/components/shell/PermissionGate';
import NewSofaScreen from '@/components/sofas/NewSofaScreen';

const NewSofaRoute = (): ReactNode => {
    const { projectId } = useLocalSearchParams<{ projectId: string }>();
    return (
        <PermissionGate permission="editContent" title="Sofa configurator">
            <NewSofaScreen projectId={projectId} />
        </PermissionGate>
    );
};

export default NewSofaRoute;
