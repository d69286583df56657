import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import VideoScreen from '@/components/videos/VideoScreen';

const VideoRoute = (): ReactNode => <VideoScreen assetId={useLocalSearchParams<{ assetId: string }>().assetId} />;

export default VideoRoute;
