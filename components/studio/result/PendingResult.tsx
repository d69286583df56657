import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import StoredImageView from '@/components/media/StoredImageView';
import { fitSize } from '@/domain/fitSize';
import { getCropRectangle } from '@/domain/marks/aspectRatio';
import type { GenerationJob } from '@/domain/records/generationJob';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, spacing } from '@/theme/tokens';

import JobStateCard from './JobStateCard';

/** The source in the frame that the result will take. The job's state is over it, or below it in a narrow window. */
const PendingResult = ({ job }: { job: GenerationJob }): ReactNode => {
    const [bounds, measureBounds] = useMeasuredSize();
    const { isWide } = useWindowLayout();

    return (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.pending}>
            <View onLayout={measureBounds} style={[styles.bounds, isWide && StyleSheet.absoluteFill]}>
                <View style={[styles.frame, fitSize(getCropRectangle(job.sourceImage, job.aspect), bounds)]}>
                    <StoredImageView image={job.sourceImage} variant="preview" style={StyleSheet.absoluteFill} />
                    {isWide && <View style={styles.scrim} />}
                </View>
            </View>
            <JobStateCard job={job} />
        </ScrollView>
    );
};

export default PendingResult;

const styles = StyleSheet.create({
    pending: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
    bounds: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    frame: { position: 'absolute', borderRadius: radii.control, overflow: 'hidden' },
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
});
