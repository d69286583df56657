import type { ReactNode } from 'react';

import DetailScreen from '@/components/shell/DetailScreen';
import DetailSkeleton from '@/components/shell/DetailSkeleton';
import QueryStateView from '@/components/shell/QueryStateView';
import StudioStatusPills from '@/components/studio/StudioStatusPills';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';

import VideoMaker from './VideoMaker';

const VideoMakerScreen = ({ projectId }: { projectId: string }): ReactNode => {
    const result = useProjectQuery(projectId);
    return (
        <DetailScreen title="Video maker" subtitle={result.data?.name} actions={<StudioStatusPills hasBalance />}>
            <QueryStateView result={result} skeleton={<DetailSkeleton pictureWidthFraction={0.7} />}>
                {() => <VideoMaker projectId={projectId} />}
            </QueryStateView>
        </DetailScreen>
    );
};

export default VideoMakerScreen;
