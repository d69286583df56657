import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ComparisonSlider from '@/components/media/ComparisonSlider';
import StoredImageView from '@/components/media/StoredImageView';
import AppText from '@/components/primitives/AppText';
import { useScreenInsets } from '@/context/screenInsets';
import { fitSize } from '@/domain/fitSize';
import { getCropRectangle } from '@/domain/marks/aspectRatio';
import type { GenerationJob } from '@/domain/records/generationJob';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import JobStateCard from './JobStateCard';
import VariantStrip from './VariantStrip';

/** The dimmed source, in the frame that the result will take, behind the job's state. */
const PendingResult = ({ job }: { job: GenerationJob }): ReactNode => {
    const [bounds, measureBounds] = useMeasuredSize();
    return (
        <View onLayout={measureBounds} style={styles.pending}>
            <View style={[styles.frame, fitSize(getCropRectangle(job.sourceImage, job.aspect), bounds)]}>
                <StoredImageView image={job.sourceImage} variant="preview" style={StyleSheet.absoluteFill} />
                <View style={styles.scrim} />
            </View>
            <JobStateCard job={job} />
        </View>
    );
};

const ResultView = ({ job, footer }: { job: GenerationJob; footer: ReactNode }): ReactNode => {
    const { bottom } = useScreenInsets();
    return (
        <View style={[styles.view, { paddingBottom: Math.max(bottom, spacing.lg) }]}>
            {job.resultImage ? (
                <ComparisonSlider before={job.sourceImage} after={job.resultImage} />
            ) : (
                <PendingResult job={job} />
            )}
            {job.variantCount > 1 && <VariantStrip job={job} />}
            <AppText variant="caption" color="textSecondary" isCentered numberOfLines={2} style={styles.prompt}>
                {job.prompt}
            </AppText>
            {footer}
        </View>
    );
};

export default ResultView;

const styles = StyleSheet.create({
    view: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
    pending: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    frame: { position: 'absolute', borderRadius: radii.control, overflow: 'hidden' },
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
    prompt: { width: '100%', maxWidth: sizes.readableWidth, alignSelf: 'center' },
});
