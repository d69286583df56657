import type { ReactNode } from 'react';

import Share from 'lucide-react-native/icons/share';

import ReportButton from '@/components/jobs/ReportButton';
import IconButton from '@/components/primitives/IconButton';
import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import { useShareVideo } from '@/hooks/mutations/useShareVideo';
import { useAssetQuery } from '@/hooks/queries/useAssetQuery';
import { useJobQuery } from '@/hooks/queries/useJobQuery';
import { useMediaUriQuery } from '@/hooks/queries/useMediaUriQuery';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { formatDay } from '@/util/dates';
import { joinDetails } from '@/util/text';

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
    // A video and its job share one id.
    const job = useJobQuery(video?.id ?? null).data;
    const shareVideo = useShareVideo();

    const shareButton = video && (
        <IconButton
            label="Share"
            icon={Share}
            isBusy={shareVideo.isPending}
            onPress={() => shareVideo.mutate({ storageKey: video.storageKey, name: projectName ?? 'Video' })}
        />
    );
    return (
        <DetailScreen
            title="Video"
            subtitle={joinDetails(projectName, video && formatDay(video.createdAt))}
            actions={
                <>
                    {job && <ReportButton job={job} />}
                    {shareButton}
                </>
            }
        >
            <QueryStateView result={{ ...result, data: video }}>
                {({ storageKey }) => <VideoContent storageKey={storageKey} />}
            </QueryStateView>
        </DetailScreen>
    );
};

export default VideoScreen;
