import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import { getItemName } from '@/domain/moodboards/items';
import { replaceSlide, toggleSlideItem } from '@/domain/moodboards/slideEdits';
import { getLayoutCandidates, SLIDE_LAYOUTS } from '@/domain/moodboards/slides';
import type { Slide } from '@/domain/records/moodboard';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { colors, radii, spacing } from '@/theme/tokens';

import ItemPicture from '../ItemPicture';
import { SLIDE_ASPECT_RATIO } from '../SlideThumbnail';
import SlideView from '../SlideView';
import { useEditor } from './editorContext';
import InspectorField from './InspectorField';
import SelectableTile from './SelectableTile';

const CANDIDATE_SIZE = 80;

/** The selected slide, above the board's items that its layout can show. */
const SlideCanvas = ({ slide }: { slide: Slide }): ReactNode => {
    const { content, applyEdit } = useEditor();
    const [stageSize, measureStage] = useMeasuredSize();
    const width = Math.min(stageSize.width, stageSize.height * SLIDE_ASPECT_RATIO);
    const candidates = getLayoutCandidates(slide.layout, content.items);
    const { maxItemCount } = SLIDE_LAYOUTS[slide.layout];

    return (
        <>
            <View onLayout={measureStage} style={styles.stage}>
                <View style={styles.slide}>
                    <SlideView slide={slide} items={content.items} width={width} height={width / SLIDE_ASPECT_RATIO} />
                </View>
            </View>
            <View style={styles.picker}>
                <InspectorField label="On this slide" hintText={`${slide.itemIds.length} of ${maxItemCount}`}>
                    <ScrollView style={styles.candidates} contentContainerStyle={styles.candidateGrid}>
                        {candidates.length === 0 && (
                            <AppText color="textSecondary">Nothing on the board suits this layout yet.</AppText>
                        )}
                        {candidates.map((item) => (
                            <SelectableTile
                                key={item.id}
                                label={getItemName(item)}
                                selectionIndex={slide.itemIds.indexOf(item.id)}
                                onPress={() =>
                                    applyEdit((current) => replaceSlide(current, toggleSlideItem(slide, item.id)))
                                }
                                style={styles.candidate}
                            >
                                <ItemPicture item={item} style={styles.picture} />
                            </SelectableTile>
                        ))}
                    </ScrollView>
                </InspectorField>
            </View>
        </>
    );
};

export default SlideCanvas;

const styles = StyleSheet.create({
    stage: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: spacing.md },
    slide: { position: 'absolute', borderRadius: radii.card, overflow: 'hidden' },
    picker: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.card },
    candidates: { height: 2 * CANDIDATE_SIZE },
    candidateGrid: { flexDirection: 'row', flexWrap: 'wrap' },
    candidate: { width: CANDIDATE_SIZE },
    picture: { aspectRatio: 1 },
});
