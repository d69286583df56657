import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Copy from 'lucide-react-native/icons/copy';

import AppText from '@/components/primitives/AppText';
import IconButton from '@/components/primitives/IconButton';
import PressableSurface from '@/components/primitives/PressableSurface';
import TextField from '@/components/primitives/TextField';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { MAX_SLIDE_CAPTION_LENGTH } from '@/domain/moodboards/limits';
import { applyLayout, moveSlide, replaceSlide } from '@/domain/moodboards/slideEdits';
import { SLIDE_LAYOUTS } from '@/domain/moodboards/slides';
import { slideLayoutSchema, type Slide } from '@/domain/records/moodboard';
import { colors, radii, spacing } from '@/theme/tokens';

import SlideThumbnail from '../SlideThumbnail';
import { useEditor } from './editorContext';
import InspectorField from './InspectorField';
import InspectorHeader from './InspectorHeader';
import { useSlideActions } from './useSlideActions';

const SlideInspector = ({ slide }: { slide: Slide }): ReactNode => {
    const { content, applyEdit } = useEditor();
    const { duplicateSlide } = useSlideActions();
    const { items, slides } = content;
    const index = slides.indexOf(slide);
    const changeSlide = (changedSlide: Slide, mergeKey?: string): void =>
        applyEdit((current) => replaceSlide(current, changedSlide), mergeKey);

    const layoutOptions = slideLayoutSchema.options.map((layout) => {
        const isCurrent = layout === slide.layout;
        const preview = isCurrent ? slide : applyLayout(slide, layout, items);
        return (
            <PressableSurface
                key={layout}
                label={SLIDE_LAYOUTS[layout].name}
                role="radio"
                aria-checked={isCurrent}
                onPress={() => changeSlide(preview)}
                style={styles.option}
            >
                <View style={[styles.preview, isCurrent && styles.currentPreview]}>
                    <SlideThumbnail slide={preview} items={items} />
                </View>
                <AppText variant="caption" color={isCurrent ? 'link' : 'textSecondary'}>
                    {SLIDE_LAYOUTS[layout].name}
                </AppText>
            </PressableSurface>
        );
    });

    return (
        <>
            <InspectorHeader
                title={`Slide ${index + 1}`}
                siblings={slides}
                index={index}
                onMove={(targetId) => applyEdit((current) => moveSlide(current, slide.id, targetId))}
            >
                <IconButton label="Duplicate slide" icon={Copy} onPress={() => duplicateSlide(slide)} />
            </InspectorHeader>
            <InspectorField label="Layout">
                <View role="radiogroup" aria-label="Layout" style={styles.options}>
                    {layoutOptions}
                </View>
            </InspectorField>
            <TextField
                label="Heading"
                value={slide.title}
                maxLength={MAX_NAME_LENGTH}
                onChangeText={(title) => changeSlide({ ...slide, title }, `${slide.id}.title`)}
            />
            <TextField
                label="Caption"
                value={slide.caption}
                multiline
                maxLength={MAX_SLIDE_CAPTION_LENGTH}
                hintText={`${slide.caption.length} of ${MAX_SLIDE_CAPTION_LENGTH} characters`}
                onChangeText={(caption) => changeSlide({ ...slide, caption }, `${slide.id}.caption`)}
            />
        </>
    );
};

export default SlideInspector;

const styles = StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    option: { width: '50%', maxWidth: 160, padding: spacing.xs, gap: spacing.xs },
    preview: { borderWidth: 2, borderColor: colors.border, borderRadius: radii.control + 2 },
    currentPreview: { borderColor: colors.focus },
});
