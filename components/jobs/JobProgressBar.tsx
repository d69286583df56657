import type { ReactNode } from 'react';

import ProgressBar from '@/components/primitives/ProgressBar';
import type { GenerationJob } from '@/domain/records/generationJob';

/** Indeterminate while `job.progress` is 0, because a processor may never report progress. */
const JobProgressBar = ({ job, label = 'Progress' }: { job: GenerationJob; label?: string }): ReactNode => (
    <ProgressBar label={label} fraction={job.progress > 0 ? job.progress : null} />
);

export default JobProgressBar;
