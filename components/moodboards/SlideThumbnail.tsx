import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LANDSCAPE_SLIDE_SIZE } from '@/domain/moodboards/layOutSlide';
import type { MoodboardItem, Slide } from '@/domain/records/moodboard';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { radii } from '@/theme/tokens';

import SlideView from './SlideView';

export const SLIDE_ASPECT_RATIO = LANDSCAPE_SLIDE_SIZE.width / LANDSCAPE_SLIDE_SIZE.height;

/** A 16:9 slide as wide as its parent. The surrounding control names it. */
const SlideThumbnail = ({ slide, items }: { slide: Slide; items: MoodboardItem[] }): ReactNode => {
    const [size, measureSize] = useMeasuredSize();
    return (
        <View aria-hidden onLayout={measureSize} style={styles.thumbnail}>
            <View style={StyleSheet.absoluteFill}>
                <SlideView slide={slide} items={items} {...size} />
            </View>
        </View>
    );
};

export default SlideThumbnail;

const styles = StyleSheet.create({
    thumbnail: { aspectRatio: SLIDE_ASPECT_RATIO, borderRadius: radii.control, overflow: 'hidden' },
});
