import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';

import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import type { Moodboard } from '@/domain/records/moodboard';
import { useExportMoodboard } from '@/hooks/mutations/useExportMoodboard';
import { spacing } from '@/theme/tokens';

import SlideThumbnail from './SlideThumbnail';

/** The board's slides, each opening the presentation at that slide, and the PDF export. */
const PresentationSection = ({ moodboard }: { moodboard: Moodboard }): ReactNode => {
    const router = useRouter();
    const exportMoodboard = useExportMoodboard();
    const { id, items, slides } = moodboard;

    return (
        <View style={styles.section}>
            <View style={styles.header}>
                <AppText variant="heading">Presentation</AppText>
                {slides.length > 0 && (
                    <ActionButton
                        label="Export PDF"
                        variant="link"
                        icon={FileDown}
                        isBusy={exportMoodboard.isPending}
                        onPress={() => exportMoodboard.mutate(moodboard)}
                    />
                )}
            </View>
            {slides.length === 0 && <AppText color="textSecondary">Slides made on the web appear here.</AppText>}
            <View style={styles.grid}>
                {slides.map((slide, index) => (
                    <PressableSurface
                        key={slide.id}
                        label={`Slide ${index + 1}`}
                        onPress={() => router.push(`/moodboards/${id}/present?slide=${index + 1}`)}
                        style={styles.cell}
                    >
                        <SlideThumbnail slide={slide} items={items} />
                    </PressableSurface>
                ))}
            </View>
        </View>
    );
};

export default PresentationSection;

const styles = StyleSheet.create({
    section: { gap: spacing.xs },
    header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { width: '50%', padding: spacing.xs },
});
