import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { MoodboardContent } from '@/domain/records/moodboard';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { MOTION_DURATION_MS, spacing } from '@/theme/tokens';

import SlideView from './SlideView';

const TIMING = { duration: MOTION_DURATION_MS };
/** A swipe turns the slide when it would pass this fraction of the width within `SWIPE_PROJECTION_SECONDS`. */
const SWIPE_THRESHOLD = 0.25;
const SWIPE_PROJECTION_SECONDS = 0.2;

type SlidePagerProps = MoodboardContent & { index: number; onIndexChange: (index: number) => void };

/** Its position is counted in slides, not points, so it stays on its slide when the device rotates. */
const SlidePager = ({ items, slides, index, onIndexChange }: SlidePagerProps): ReactNode => {
    const [size, measureSize] = useMeasuredSize();
    const { width } = size;
    const position = useSharedValue(index);
    const lastIndex = slides.length - 1;

    useEffect(() => position.set(withTiming(index, TIMING)), [index, position]);

    const swipe = Gesture.Pan()
        .activeOffsetX([-spacing.sm, spacing.sm])
        .onUpdate(({ translationX }) => position.set(index - translationX / width))
        .onEnd(({ translationX, velocityX }) => {
            const distance = -(translationX + velocityX * SWIPE_PROJECTION_SECONDS) / width;
            const step = Math.abs(distance) > SWIPE_THRESHOLD ? Math.sign(distance) : 0;
            const nextIndex = Math.min(lastIndex, Math.max(0, index + step));
            position.set(withTiming(nextIndex, TIMING));
            scheduleOnRN(onIndexChange, nextIndex);
        });
    const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * width }] }));

    return (
        <GestureDetector gesture={swipe}>
            <View collapsable={false} testID="slide-pager" onLayout={measureSize} style={styles.pager}>
                <Animated.View style={[StyleSheet.absoluteFill, trackStyle]}>
                    {slides.map(
                        (slide, slideIndex) =>
                            Math.abs(slideIndex - index) <= 1 && (
                                <View
                                    key={slide.id}
                                    aria-hidden={slideIndex !== index}
                                    style={[styles.slide, { left: slideIndex * width }]}
                                >
                                    <SlideView slide={slide} items={items} {...size} />
                                </View>
                            ),
                    )}
                </Animated.View>
            </View>
        </GestureDetector>
    );
};

export default SlidePager;

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' }, slide: { position: 'absolute', top: 0 } });
