import type { ReactNode } from 'react';

import { noop } from 'es-toolkit';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import ActionButton from '@/components/primitives/ActionButton';
import { useIsOffline } from '@/context/connection';
import { useCurrentWorkspace } from '@/context/workspace';
import { canChangeRecord } from '@/domain/permissions';
import { isJobRetryable, type GenerationJob } from '@/domain/records/generationJob';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useRetryJob } from '@/hooks/mutations/useRetryJob';
import { formatCount } from '@/util/text';
import { showSuccessToast } from '@/util/toasts';

import { useGeneration } from './useGeneration';

type JobActionButtonProps = { job: GenerationJob; onRetried?: (newJobId: string) => void };

const CancelButton = ({ job }: JobActionButtonProps): ReactNode => {
    const { mutateAsync: cancelJob, isPending } = useOperationMutation('cancelJob');
    // The button unmounts when the job changes, which can be before the reply. The mutation shows its own error.
    const cancelWithToast = (): void =>
        void cancelJob({ jobId: job.id }).then(
            () => showSuccessToast(`Canceled. ${formatCount(job.creditsCost, 'credit')} refunded.`),
            noop,
        );
    return <ActionButton label="Cancel" variant="secondary" isBusy={isPending} onPress={cancelWithToast} />;
};

const RetryButton = ({ job, onRetried }: JobActionButtonProps): ReactNode => {
    const isOffline = useIsOffline();
    const retryJob = useRetryJob();
    const retry = useGeneration({ creditsCost: job.creditsCost, useTypes: job.requiredUseTypes }, async () => {
        const { jobId } = await retryJob.mutateAsync({ jobId: job.id });
        onRetried?.(jobId);
    });
    return (
        <ActionButton
            label="Retry"
            icon={RotateCw}
            variant="secondary"
            isBusy={retry.isPending}
            isDisabled={isOffline}
            onPress={retry.mutate}
        />
    );
};

/** Cancel for a queued job, Retry for a failed one, and nothing where the user may not change the job. */
const JobActionButton = ({ job, onRetried }: JobActionButtonProps): ReactNode => {
    if (!canChangeRecord(useCurrentWorkspace(), job)) return null;
    if (job.status === 'queued') return <CancelButton key={job.id} job={job} />;
    return isJobRetryable(job) && <RetryButton key={job.id} job={job} onRetried={onRetried} />;
};

export default JobActionButton;
