import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Animated, { useAnimatedProps, useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { Size } from '@/domain/fitSize';
import type { Mark, MarkKind } from '@/domain/marks/mark';
import { buildArrowPath, buildStrokePath } from '@/domain/marks/markPaths';
import { colors } from '@/theme/tokens';

import { ROUND_STROKE } from '../MarkPaths';
import { TINT_OPACITY } from '../MarksOverlay';

/** Covers the frames between the pointer lifting and React drawing the finished mark. */
const FADE_OUT_DURATION_MS = 150;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type LiveStrokeProps = {
    kind: MarkKind;
    stroke: SharedValue<Mark | null>;
    isDrawing: SharedValue<boolean>;
    imageSize: Size;
};

/** The stroke in progress, in an SVG of its own, so that a pointer move redraws none of the finished marks. */
const LiveStroke = ({ kind, stroke, isDrawing, imageSize }: LiveStrokeProps): ReactNode => {
    const pathProps = useAnimatedProps(() => {
        const { coordinates, width } = stroke.get() ?? { coordinates: [], width: 0 };
        const path = kind === 'arrow' ? buildArrowPath(coordinates, width) : buildStrokePath(coordinates);
        return { d: path === '' ? 'M0 0' : path, strokeWidth: width };
    });
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: isDrawing.get() ? 1 : withTiming(0, { duration: FADE_OUT_DURATION_MS }),
    }));

    return (
        <Animated.View aria-hidden style={[styles.layer, fadeStyle]}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${imageSize.width} ${imageSize.height}`}>
                <AnimatedPath
                    {...ROUND_STROKE}
                    animatedProps={pathProps}
                    fill="none"
                    stroke={kind === 'eraser' ? colors.text : colors.focus}
                    strokeOpacity={kind === 'arrow' ? 1 : TINT_OPACITY}
                />
            </Svg>
        </Animated.View>
    );
};

export default LiveStroke;

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
