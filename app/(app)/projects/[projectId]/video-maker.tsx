import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import DetailScreen from '@/components/shell/DetailScreen';
import PermissionGate from '@/components/shell/PermissionGate';
import StudioStatusPills from '@/components/studio/StudioStatusPills';
import VideoMaker from '@/components/videos/VideoMaker';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';

const VideoMakerRoute = (): ReactNode => {
    const { projectId } = useLocalSearchParams<{ projectId: string }>();
    const projectName = useProjectQuery(projectId).data?.name;
    return (
        <PermissionGate permission="editContent" title="Video maker">
            <DetailScreen title="Video maker" subtitle={projectName} actions={<StudioStatusPills hasBalance />}>
                <VideoMaker projectId={projectId} />
            </DetailScreen>
        </PermissionGate>
    );
};

export default VideoMakerRoute;
