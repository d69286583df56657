import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from 'es-toolkit';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { SafeAreaView } from 'react-native-safe-area-context';

import AppText from '@/components/primitives/AppText';
import IconButton from '@/components/primitives/IconButton';
import KeyboardScope from '@/components/primitives/KeyboardScope';
import LiveRegion from '@/components/primitives/LiveRegion';
import type { MoodboardContent } from '@/domain/records/moodboard';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, MAX_BAR_FONT_SCALE, sizes, spacing } from '@/theme/tokens';

import SlidePager from './SlidePager';

/** In a lower window, such as a phone on its side, the controls stand beside the slide instead of below it. */
const MIN_HEIGHT_FOR_BOTTOM_CONTROLS = 500;

type SlideshowProps = MoodboardContent & { initialIndex: number; onClose: () => void };

const Slideshow = ({ items, slides, initialIndex, onClose }: SlideshowProps): ReactNode => {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const [requestedIndex, setRequestedIndex] = useState(initialIndex);
    const hasSideControls = useWindowLayout().height < MIN_HEIGHT_FOR_BOTTOM_CONTROLS;
    // Slides can be removed on the web during a presentation.
    const index = clamp(requestedIndex, 0, slides.length - 1);

    const positionText = `Slide ${index + 1} of ${slides.length}`;
    const showPrevious = (): void => setRequestedIndex(Math.max(0, index - 1));
    const showNext = (): void => setRequestedIndex(Math.min(slides.length - 1, index + 1));
    const shortcuts = {
        arrowleft: showPrevious,
        pageup: showPrevious,
        arrowright: showNext,
        pagedown: showNext,
        escape: onClose,
    };

    return (
        <KeyboardScope shortcuts={shortcuts}>
            <StatusBar hidden />
            <SafeAreaView style={[styles.screen, hasSideControls && styles.row]}>
                <SlidePager items={items} slides={slides} index={index} onIndexChange={setRequestedIndex} />
                <View style={[styles.controls, !hasSideControls && styles.row]}>
                    <IconButton label="Close presentation" icon={X} variant="overlay" onPress={onClose} />
                    <View style={styles.spacer} />
                    <IconButton label="Previous slide" icon={ChevronLeft} variant="overlay" onPress={showPrevious} />
                    <LiveRegion announcement={positionText}>
                        <AppText
                            variant="label"
                            aria-label={positionText}
                            isTabular
                            isCentered
                            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                            style={styles.counter}
                        >
                            {`${index + 1} / ${slides.length}`}
                        </AppText>
                    </LiveRegion>
                    <IconButton label="Next slide" icon={ChevronRight} variant="overlay" onPress={showNext} />
                </View>
            </SafeAreaView>
        </KeyboardScope>
    );
};

export default Slideshow;

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.card },
    row: { flexDirection: 'row' },
    controls: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
    spacer: { flex: 1 },
    counter: { minWidth: sizes.largeControl },
});
