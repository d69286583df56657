import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import { MAX_MOODBOARD_SLIDES } from '@/domain/moodboards/limits';
import { moveSlide } from '@/domain/moodboards/slideEdits';
import { useConfirm } from '@/sheets/ConfirmSheet';
import { colors, radii, spacing } from '@/theme/tokens';
import { formatCount } from '@/util/text';

import SlideThumbnail from '../SlideThumbnail';
import { useEditor } from './editorContext';
import InspectorField from './InspectorField';
import ReorderableTile from './ReorderableTile';
import ReorderScope from './ReorderScope';
import { useSlideActions } from './useSlideActions';

export const SLIDE_STRIP_WIDTH = 216;

const SlideStrip = (): ReactNode => {
    const { content, applyEdit, selectedId } = useEditor();
    const { addSlide, generatePresentation } = useSlideActions();
    const confirm = useConfirm();
    const { items, slides } = content;

    const rebuildPresentation = async (): Promise<void> => {
        const text = `New slides made from the board replace your ${formatCount(slides.length, 'slide')}.`;
        if (await confirm({ title: 'Rebuild the slides?', text, confirmLabel: 'Replace' })) generatePresentation();
    };

    return (
        <View style={styles.strip}>
            <View style={styles.header}>
                <InspectorField label="Slides" hintText={`${slides.length} of ${MAX_MOODBOARD_SLIDES}`} />
            </View>
            <ScrollView contentContainerStyle={styles.list}>
                <ReorderScope
                    onMove={(slideId, targetId) => applyEdit((current) => moveSlide(current, slideId, targetId))}
                >
                    {slides.map((slide, index) => (
                        <ReorderableTile
                            key={slide.id}
                            id={slide.id}
                            label={`Slide ${index + 1}`}
                            groupName="slides"
                            isSelected={slide.id === selectedId}
                        >
                            <View style={styles.row}>
                                <AppText variant="micro" color="textSecondary" isCentered style={styles.number}>
                                    {index + 1}
                                </AppText>
                                <View style={styles.thumbnail}>
                                    <SlideThumbnail slide={slide} items={items} />
                                </View>
                            </View>
                        </ReorderableTile>
                    ))}
                </ReorderScope>
            </ScrollView>
            <View style={styles.footer}>
                <ActionButton label="Add slide" variant="secondary" icon={Plus} onPress={addSlide} />
                {slides.length > 0 && (
                    <ActionButton
                        label="Rebuild slides"
                        variant="link"
                        icon={WandSparkles}
                        onPress={rebuildPresentation}
                    />
                )}
            </View>
        </View>
    );
};

export default SlideStrip;

const styles = StyleSheet.create({
    strip: { flex: 1 },
    header: { padding: spacing.lg, paddingBottom: spacing.sm },
    list: { paddingHorizontal: spacing.sm },
    row: { flexDirection: 'row', gap: spacing.xs, padding: spacing.sm, paddingLeft: spacing.xs },
    number: { width: spacing.lg },
    thumbnail: { flex: 1, borderWidth: 1, borderColor: colors.border, borderRadius: radii.control },
    footer: { padding: spacing.md, gap: spacing.xs },
});
