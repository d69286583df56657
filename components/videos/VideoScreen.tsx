import type { ReactNode } from 'react';

import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import { useAssetQuery } from '@/hooks/queries/useAssetQuery';
import { useMediaUriQuery } from '@/hooks/queries/useMediaUriQuery';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { formatDay } from '@/util/dates';
import { joinDetails } from '@/util/text';

import VideoActions from './VideoActions';
import VideoPlayback from './VideoPlayback';

const VideoContent = ({ storageKey }: { storageKey: string }): ReactNode => {
    const result = useMediaUriQuery(storageKey);
    return (
        <QueryStateView result={result}>{(uri) => <VideoPlayback uri={uri} onRetry={result.refresh} />}</QueryStateView>
    );
};

const VideoScreen = ({ assetId }: { assetId: string }): ReactNode => {
    const result = useAssetQuery(assetId);
    const video = result.data && (result.data.kind === 'video' ? result.data : null);
    const projectName = useProjectQuery(video?.projectId ?? null).data?.name;

    return (
        <DetailScreen
            title="Video"
            subtitle={joinDetails(projectName, video && formatDay(video.createdAt))}
            actions={video && <VideoActions video={video} projectName={projectName} />}
        >
            <QueryStateView result={{ ...result, data: video }}>
                {({ storageKey }) => <VideoContent storageKey={storageKey} />}
            </QueryStateView>
        </DetailScreen>
    );
};

export default VideoScreen;
