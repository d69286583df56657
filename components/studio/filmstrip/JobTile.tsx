import type { ReactNode } from 'react';

import JobProgressBar from '@/components/jobs/JobProgressBar';
import { JOB_STATUS_LABELS } from '@/components/jobs/jobText';
import { useJobAnnouncement } from '@/components/jobs/useJobAnnouncement';
import AppText from '@/components/primitives/AppText';
import { isJobActive, type GenerationJob } from '@/domain/records/generationJob';
import { MAX_BAR_FONT_SCALE } from '@/theme/tokens';

import FilmstripTile from './FilmstripTile';

type JobTileProps = { job: GenerationJob; name: string; badge: string; isSelected?: boolean; onPress: () => void };

/** A job's result, or its state while it has none. */
const JobTile = ({ job, name, badge, ...tileProps }: JobTileProps): ReactNode => {
    // The selected job's state is announced by the view that shows it.
    useJobAnnouncement(job, tileProps.isSelected ? null : name);
    const statusLabel = JOB_STATUS_LABELS[job.status];
    const label = `${name}, ${statusLabel.toLowerCase()}`;
    if (job.resultImage) return <FilmstripTile {...tileProps} label={label} image={job.resultImage} badge={badge} />;

    return (
        <FilmstripTile {...tileProps} label={label}>
            <AppText
                variant="caption"
                color={job.status === 'failed' ? 'danger' : 'textSecondary'}
                isCentered={!isJobActive(job)}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
                {statusLabel}
            </AppText>
            {isJobActive(job) && <JobProgressBar job={job} label={`${name} progress`} />}
        </FilmstripTile>
    );
};

export default JobTile;
