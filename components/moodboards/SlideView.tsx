import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import AppText from '@/components/primitives/AppText';
import type { Frame } from '@/domain/moodboards/frames';
import {
    layOutSlide,
    SLIDE_CORNER_RADIUS,
    SLIDE_SHORT_SIDE,
    SLIDE_TEXT_STYLES,
    type SlideParagraph,
} from '@/domain/moodboards/layOutSlide';
import type { MoodboardItem, Slide } from '@/domain/records/moodboard';
import { colors } from '@/theme/tokens';

import ItemPicture from './ItemPicture';

/** Pictures wider than this many points load the preview instead of the thumbnail. */
const MAX_THUMBNAIL_WIDTH = 320;

const getPosition = ({ x, y, width, height }: Frame, scale: number): ViewStyle => ({
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
});

/** Line breaks become spaces, as they do in the PDF, because the layout reserves no lines for them. */
const SlideText = ({ paragraph, scale }: { paragraph: SlideParagraph; scale: number }): ReactNode => {
    const { fontSize, lineHeight, isHeading, isMuted } = SLIDE_TEXT_STYLES[paragraph.styleName];
    return (
        <AppText
            variant={isHeading ? 'title' : 'body'}
            color={isMuted ? 'textSecondary' : 'text'}
            numberOfLines={paragraph.maxLineCount}
            allowFontScaling={false}
            selectable={false}
            style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
        >
            {paragraph.text.replace(/\s+/g, ' ')}
        </AppText>
    );
};

type SlideViewProps = { slide: Slide; items: MoodboardItem[]; width: number; height: number };

/** One slide at any size and orientation: full screen, in the editor, or as a thumbnail. */
const SlideView = ({ slide, items, width, height }: SlideViewProps): ReactNode => {
    const scale = Math.min(width, height) / SLIDE_SHORT_SIDE;
    const elements = scale > 0 ? layOutSlide(slide, items, { width: width / scale, height: height / scale }) : [];

    return (
        <View style={[styles.slide, { width, height }]}>
            {elements.map((element, index) =>
                element.kind === 'item' ? (
                    <ItemPicture
                        key={index}
                        item={element.item}
                        variant={element.frame.width * scale > MAX_THUMBNAIL_WIDTH ? 'preview' : 'thumbnail'}
                        style={[
                            getPosition(element.frame, scale),
                            element.isRounded && { borderRadius: SLIDE_CORNER_RADIUS * scale },
                        ]}
                    />
                ) : (
                    <View
                        key={index}
                        style={[getPosition(element.frame, scale), element.isCentered && styles.centered]}
                    >
                        {element.paragraphs.map((paragraph) => (
                            <SlideText key={paragraph.styleName} paragraph={paragraph} scale={scale} />
                        ))}
                    </View>
                ),
            )}
        </View>
    );
};

export default memo(SlideView);

const styles = StyleSheet.create({
    slide: { overflow: 'hidden', backgroundColor: colors.card },
    centered: { justifyContent: 'center' },
});
