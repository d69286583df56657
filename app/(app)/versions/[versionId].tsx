import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import VersionScreen from '@/components/versions/VersionScreen';

const VersionRoute = (): ReactNode => {
    const { versionId } = useLocalSearchParams<{ versionId: string }>();
    return <VersionScreen key={versionId} versionId={versionId} />;
};

export default VersionRoute;
