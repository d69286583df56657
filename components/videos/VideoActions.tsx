import type { ReactNode } from 'react';

import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import ReportButton from '@/components/jobs/ReportButton';
import IconButton from '@/components/primitives/IconButton';
import { useConfirmDeletion } from '@/components/shell/useConfirmDeletion';
import { useCurrentWorkspace } from '@/context/workspace';
import { canChangeRecord } from '@/domain/permissions';
import type { Asset } from '@/domain/records/asset';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useShareVideo } from '@/hooks/mutations/useShareVideo';
import { useJobQuery } from '@/hooks/queries/useJobQuery';
import { useGoBack } from '@/hooks/useGoBack';

const VideoActions = ({ video, projectName }: { video: Asset; projectName: string | undefined }): ReactNode => {
    const canDelete = canChangeRecord(useCurrentWorkspace(), video);
    // A video and its job share one id.
    const job = useJobQuery(video.id).data;
    const shareVideo = useShareVideo();
    const deleteVideo = useOperationMutation('deleteVideo');
    const confirmDeletion = useConfirmDeletion();
    const goBack = useGoBack(`/projects/${video.projectId}?tab=videos`);

    const confirmVideoDeletion = (): Promise<void> =>
        confirmDeletion({
            title: 'Delete this video?',
            text: "It leaves the project for everyone, and its credits aren't refunded. The renders stay.",
            confirmLabel: 'Delete',
            deleteRecord: () => deleteVideo.mutateAsync({ assetId: video.id }),
            successText: 'Video deleted',
            leaveScreen: goBack,
        });

    return (
        <>
            {job && <ReportButton job={job} />}
            {canDelete && (
                <IconButton
                    label="Delete video"
                    icon={Trash}
                    isBusy={deleteVideo.isPending}
                    onPress={confirmVideoDeletion}
                />
            )}
            <IconButton
                label="Share"
                icon={Share}
                isBusy={shareVideo.isPending}
                onPress={() => shareVideo.mutate({ storageKey: video.storageKey, name: projectName ?? 'Video' })}
            />
        </>
    );
};

export default VideoActions;
