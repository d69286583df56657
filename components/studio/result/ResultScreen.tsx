import type { ReactNode } from 'react';

import { Redirect } from 'expo-router';

import ReportButton from '@/components/jobs/ReportButton';
import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import { useCurrentWorkspace } from '@/context/workspace';
import { useJobQuery } from '@/hooks/queries/useJobQuery';
import { useMemberName } from '@/hooks/queries/useMemberName';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { joinDetails } from '@/util/text';

import ResultActions from './ResultActions';
import ResultView from './ResultView';

const ResultScreen = ({ jobId }: { jobId: string }): ReactNode => {
    const { userId } = useCurrentWorkspace();
    const result = useJobQuery(jobId);
    const job = result.data;
    const project = useProjectQuery(job?.projectId ?? null).data;
    const ownerName = useMemberName(job?.ownerId ?? userId);
    const { isWide } = useWindowLayout();
    if (job?.type === 'video') return <Redirect href="/queue" />;

    const actions = job && <ResultActions job={job} />;
    return (
        <DetailScreen
            title="Result"
            subtitle={joinDetails(project?.name, job && job.ownerId !== userId && `by ${ownerName}`)}
            actions={
                <>
                    {job?.resultImage && <ReportButton job={job} />}
                    {isWide && actions}
                </>
            }
        >
            <QueryStateView result={result}>
                {(loadedJob) => <ResultView job={loadedJob} footer={!isWide && actions} />}
            </QueryStateView>
        </DetailScreen>
    );
};

export default ResultScreen;
