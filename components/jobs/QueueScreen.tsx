import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { router } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';

import CreditBalancePill from '@/components/credits/CreditBalancePill';
import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import DetailScreen from '@/components/shell/DetailScreen';
import RecordList from '@/components/shell/RecordList';
import type { GenerationJob, JobStatus } from '@/domain/records/generationJob';
import { useJobsQuery } from '@/hooks/queries/useJobsQuery';
import { usePermission } from '@/hooks/usePermission';
import { joinDetails } from '@/util/text';

import JobItem from './JobItem';

const describeCount = (jobs: GenerationJob[], status: JobStatus, label: string): string | null => {
    const jobCount = jobs.filter((job) => job.status === status).length;
    return jobCount === 0 ? null : `${jobCount} ${label}`;
};

const QueueScreen = (): ReactNode => {
    const result = useJobsQuery();
    const canGenerate = usePermission('editContent');
    const jobs = result.data ?? [];

    const emptyView = (
        <MessageView
            icon={ListOrdered}
            title="Nothing in the queue"
            text="Images and videos that your team generates appear here, with their progress and credits."
            action={canGenerate && <ActionButton label="Open the Studio" onPress={() => router.navigate('/studio')} />}
        />
    );

    return (
        <DetailScreen
            title="Queue"
            subtitle={joinDetails(
                describeCount(jobs, 'running', 'generating'),
                describeCount(jobs, 'queued', 'queued'),
            )}
            actions={<CreditBalancePill />}
        >
            <RecordList
                result={result}
                renderItem={(job) => <JobItem job={job} />}
                getItemType={({ status }) => status}
                skeletonStyle={styles.skeleton}
                empty={emptyView}
            />
        </DetailScreen>
    );
};

export default QueueScreen;

const styles = StyleSheet.create({ skeleton: { height: 132 } });
