import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ComparisonSlider from '@/components/media/ComparisonSlider';
import AppText from '@/components/primitives/AppText';
import { useScreenInsets } from '@/context/screenInsets';
import type { GenerationJob } from '@/domain/records/generationJob';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/theme/tokens';

import PendingResult from './PendingResult';
import VariantStrip from './VariantStrip';

const ResultView = ({ job, footer }: { job: GenerationJob; footer: ReactNode }): ReactNode => {
    const { bottom } = useScreenInsets();
    useAnnouncement(job.resultImage && 'The result is ready.');
    return (
        <View style={[styles.view, { paddingBottom: Math.max(bottom, spacing.lg) }]}>
            {job.resultImage ? (
                <ComparisonSlider before={job.sourceImage} after={job.resultImage} />
            ) : (
                <PendingResult job={job} />
            )}
            {job.variantCount > 1 && <VariantStrip job={job} />}
            <AppText
                variant="caption"
                color="textSecondary"
                isCentered
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.prompt}
            >
                {job.prompt}
            </AppText>
            {footer}
        </View>
    );
};

export default ResultView;

const styles = StyleSheet.create({
    view: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
    prompt: { width: '100%', maxWidth: sizes.readableWidth, alignSelf: 'center' },
});
