import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';

import JobItem from '@/components/jobs/JobItem';
import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import RecordList from '@/components/shell/RecordList';
import { isJobActive, isJobRetryable, type GenerationJob } from '@/domain/records/generationJob';
import type { Project } from '@/domain/records/project';
import { useAssetsQuery } from '@/hooks/queries/useAssetsQuery';
import { useProjectJobsQuery } from '@/hooks/queries/useProjectJobsQuery';
import { usePermission } from '@/hooks/usePermission';
import { spacing } from '@/theme/tokens';

import VideoTile, { VIDEO_ASPECT_RATIO } from './VideoTile';

const MIN_TILE_WIDTH = 300;

/** The videos being made, and the latest request if it failed. `jobs` is newest first. */
const selectUnfinishedJobs = (jobs: GenerationJob[]): GenerationJob[] =>
    jobs
        .filter(({ type }) => type === 'video')
        .filter((job, index) => isJobActive(job) || (index === 0 && isJobRetryable(job)));

const VideosTab = ({ project }: { project: Project }): ReactNode => {
    const router = useRouter();
    const result = useAssetsQuery(project.id, 'video');
    const unfinishedJobs = selectUnfinishedJobs(useProjectJobsQuery(project.id).data ?? []);
    const canCreate = usePermission('editContent');
    const hasContent = unfinishedJobs.length > 0 || !!result.data?.length;

    const createButton = canCreate && (
        <ActionButton
            label="Make a video"
            icon={Clapperboard}
            variant={hasContent ? 'secondary' : 'primary'}
            onPress={() => router.push(`/projects/${project.id}/video-maker`)}
        />
    );
    const header = (
        <View style={styles.header}>
            {createButton && <View style={styles.actions}>{createButton}</View>}
            {unfinishedJobs.map((job) => (
                <JobItem key={job.id} job={job} />
            ))}
        </View>
    );
    const emptyText = canCreate
        ? 'Turn saved renders into a short film for your client.'
        : 'Videos made from the renders appear here.';

    return (
        <RecordList
            result={result}
            minColumnWidth={MIN_TILE_WIDTH}
            skeletonStyle={styles.skeleton}
            header={hasContent && (canCreate || unfinishedJobs.length > 0) ? header : undefined}
            renderItem={(video, index) => <VideoTile video={video} label={`Video ${index + 1}`} />}
            empty={
                !hasContent && (
                    <MessageView icon={Clapperboard} title="No videos yet" text={emptyText} action={createButton} />
                )
            }
        />
    );
};

export default VideosTab;

const styles = StyleSheet.create({
    header: { gap: spacing.md },
    actions: { flexDirection: 'row' },
    skeleton: { aspectRatio: VIDEO_ASPECT_RATIO },
});
