import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import PermissionGate from '@/components/shell/PermissionGate';
import VideoMakerScreen from '@/components/videos/VideoMakerScreen';

const VideoMakerRoute = (): ReactNode => {
    const { projectId } = useLocalSearchParams<{ projectId: string }>();
    return (
        <PermissionGate permission="editContent" title="Video maker">
            <VideoMakerScreen projectId={projectId} />
        </PermissionGate>
    );
};

export default VideoMakerRoute;
