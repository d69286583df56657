import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';

import JobActionButton from '@/components/jobs/JobActionButton';
import JobProgressBar from '@/components/jobs/JobProgressBar';
import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import IconTile from '@/components/primitives/IconTile';
import LiveRegion from '@/components/primitives/LiveRegion';
import { ERROR_MESSAGES } from '@/domain/errors/errorMessages';
import { isJobActive, type GenerationJob } from '@/domain/records/generationJob';
import { colors, radii, spacing } from '@/theme/tokens';
import { formatCount } from '@/util/text';

const MAX_CARD_WIDTH = 380;
const BACKGROUND_HINT = 'You can leave this screen meanwhile.';

const describeJob = ({
    status,
    errorCode,
    creditsCost,
}: GenerationJob): { icon: LucideIcon; title: string; text: string } => {
    if (status === 'queued') return { icon: Clock, title: 'In the queue', text: BACKGROUND_HINT };
    if (status === 'running') return { icon: Sparkles, title: 'Generating', text: BACKGROUND_HINT };

    const refundText = `${formatCount(creditsCost, 'credit')} refunded.`;
    const text = errorCode === null ? refundText : `${ERROR_MESSAGES[errorCode]} ${refundText}`;
    return status === 'failed'
        ? { icon: CircleAlert, title: "This didn't work", text }
        : { icon: Ban, title: 'Canceled', text };
};

/** What a job without a result is doing, or why it ended, with Cancel or Retry where the user may. */
const JobStateCard = ({ job }: { job: GenerationJob }): ReactNode => {
    const router = useRouter();
    const { icon, title, text } = describeJob(job);
    const { retryJobId } = job;
    const showJob = (jobId: string): void => router.setParams({ jobId });

    return (
        <View style={styles.card}>
            <IconTile icon={icon} />
            <LiveRegion announcement={`${title}. ${text}`} style={styles.text}>
                <AppText variant="heading">{title}</AppText>
                <AppText color="textSecondary">{text}</AppText>
            </LiveRegion>
            {isJobActive(job) && <JobProgressBar job={job} />}
            <JobActionButton job={job} onRetried={showJob} />
            {retryJobId !== null && (
                <ActionButton label="See the new attempt" variant="secondary" onPress={() => showJob(retryJobId)} />
            )}
        </View>
    );
};

export default JobStateCard;

const styles = StyleSheet.create({
    card: {
        width: '100%',
        alignSelf: 'center',
        maxWidth: MAX_CARD_WIDTH,
        gap: spacing.lg,
        padding: spacing.xl,
        borderRadius: radii.sheet,
        backgroundColor: colors.card,
    },
    text: { gap: spacing.xs },
});
