import type { ComponentProps, ReactNode } from 'react';

import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';

import StatusBadge from '@/components/primitives/StatusBadge';
import type { GenerationJob } from '@/domain/records/generationJob';

const getBadgeProps = (job: GenerationJob): ComponentProps<typeof StatusBadge> => {
    switch (job.status) {
        case 'queued':
            return { label: 'Queued', icon: Clock };
        case 'running':
            return { label: 'Generating', icon: Sparkles, tone: 'info' };
        case 'succeeded': {
            const label = job.versionNumber === null ? 'Ready' : `Saved as v${job.versionNumber}`;
            return { label, icon: Check, tone: 'success' };
        }
        case 'failed':
            return { label: job.retryJobId === null ? 'Failed' : 'Failed, retried', icon: CircleAlert, tone: 'danger' };
        case 'canceled':
            return { label: 'Canceled', icon: Ban };
    }
};

const JobStatusBadge = ({ job }: { job: GenerationJob }): ReactNode => <StatusBadge {...getBadgeProps(job)} />;

export default JobStatusBadge;
