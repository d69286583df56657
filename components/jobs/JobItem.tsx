import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import { ERROR_MESSAGES } from '@/domain/errors/errorMessages';
import type { GenerationJob } from '@/domain/records/generationJob';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { formatDayAndTime } from '@/util/dates';
import { joinDetails } from '@/util/text';

import JobActionButton from './JobActionButton';
import JobProgressBar from './JobProgressBar';
import JobSummary from './JobSummary';
import { describeRequest, describeVariant } from './jobText';
import { useJobAnnouncement } from './useJobAnnouncement';

const JobItem = ({ job }: { job: GenerationJob }): ReactNode => {
    const { isWide } = useWindowLayout();
    useJobAnnouncement(job, describeRequest(job));

    if (job.status === 'succeeded' && !job.isResultDeleted) {
        return (
            <PressableSurface
                label={`Open result: ${describeRequest(job)}`}
                accessibilityHint={joinDetails(describeVariant(job), formatDayAndTime(job.createdAt))}
                onPress={() =>
                    router.push(job.type === 'video' ? `/videos/${job.resultAssetId}` : `/results/${job.id}`)
                }
                style={[styles.card, styles.row]}
            >
                <JobSummary job={job} />
                <ChevronRight size={sizes.icon} color={colors.textSecondary} />
            </PressableSurface>
        );
    }

    return (
        <View style={styles.card}>
            <View style={styles.row}>
                <JobSummary job={job} />
                {isWide && <JobActionButton job={job} />}
            </View>
            {job.status === 'running' && <JobProgressBar job={job} />}
            {job.errorCode !== null && (
                <AppText variant="caption" color={job.status === 'failed' ? 'danger' : 'textSecondary'}>
                    {ERROR_MESSAGES[job.errorCode]}
                </AppText>
            )}
            {!isWide && <JobActionButton job={job} />}
        </View>
    );
};

export default JobItem;

const styles = StyleSheet.create({
    card: { gap: spacing.md, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.card },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
