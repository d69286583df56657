import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import ImageViewerScreen from '@/components/projects/ImageViewerScreen';

const ImageViewerRoute = (): ReactNode => {
    const { projectId, kind, assetId } = useLocalSearchParams<{ projectId: string; kind?: string; assetId?: string }>();
    return <ImageViewerScreen projectId={projectId} kind={kind === 'render' ? 'render' : 'photo'} assetId={assetId} />;
};

export default ImageViewerRoute;
