import type { ComponentProps, ReactNode } from 'react';

import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';

import StatusBadge from '@/components/primitives/StatusBadge';
import type { GenerationJob, JobStatus } from '@/domain/records/generationJob';

import { JOB_STATUS_LABELS } from './jobText';

const APPEARANCES: Record<JobStatus, Omit<ComponentProps<typeof StatusBadge>, 'label'>> = {
    queued: { icon: Clock },
    running: { icon: Sparkles, tone: 'info' },
    succeeded: { icon: Check, tone: 'success' },
    failed: { icon: CircleAlert, tone: 'danger' },
    canceled: { icon: Ban },
};

const getLabel = ({ status, versionNumber, retryJobId }: GenerationJob): string => {
    if (versionNumber !== null) return `Saved as v${versionNumber}`;
    return retryJobId === null ? JOB_STATUS_LABELS[status] : 'Failed, retried';
};

const JobStatusBadge = ({ job }: { job: GenerationJob }): ReactNode =>
    job.isResultDeleted ? (
        <StatusBadge label="Deleted" icon={Trash} />
    ) : (
        <StatusBadge label={getLabel(job)} {...APPEARANCES[job.status]} />
    );

export default JobStatusBadge;
