import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Clapperboard from 'lucide-react-native/icons/clapperboard';

import StoredImageView from '@/components/media/StoredImageView';
import AppText from '@/components/primitives/AppText';
import StatusBadge from '@/components/primitives/StatusBadge';
import { useCurrentWorkspace } from '@/context/workspace';
import type { GenerationJob } from '@/domain/records/generationJob';
import { useMemberName } from '@/hooks/queries/useMemberName';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { opacities, radii, spacing } from '@/theme/tokens';
import { formatDayAndTime } from '@/util/dates';
import { joinDetails } from '@/util/text';

import JobStatusBadge from './JobStatusBadge';
import { describeCredits, describeRequest, describeVariant } from './jobText';

/** A job's picture, project, request, state and cost. */
const JobSummary = ({ job }: { job: GenerationJob }): ReactNode => {
    const { userId } = useCurrentWorkspace();
    const { isWide } = useWindowLayout();
    const projectName = useProjectQuery(job.projectId).data?.name;
    const ownerName = useMemberName(job.ownerId);

    return (
        <View style={styles.summary}>
            <View>
                <StoredImageView
                    image={job.resultImage ?? job.sourceImage}
                    style={[styles.image, isWide && styles.wideImage, job.resultImage === null && styles.sourceImage]}
                />
                {job.type === 'video' && (
                    <StatusBadge label="Video" icon={Clapperboard} tone="overlay" style={styles.videoBadge} />
                )}
            </View>
            <View style={styles.text}>
                <AppText variant="bodyStrong" numberOfLines={2}>
                    {describeRequest(job)}
                </AppText>
                <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                    {joinDetails(describeVariant(job), projectName)}
                </AppText>
                <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                    {joinDetails(formatDayAndTime(job.createdAt), job.ownerId !== userId && ownerName)}
                </AppText>
                <View style={styles.state}>
                    <JobStatusBadge job={job} />
                    <AppText variant="caption" color="textSecondary" isTabular>
                        {describeCredits(job)}
                    </AppText>
                </View>
            </View>
        </View>
    );
};

export default JobSummary;

const styles = StyleSheet.create({
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    image: { width: 92, height: 92, borderRadius: radii.control },
    wideImage: { width: 144, height: 108 },
    sourceImage: { opacity: opacities.disabled },
    videoBadge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
    text: { flex: 1 },
    state: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
});
