import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { partition } from 'es-toolkit';
import Svg, { Defs, G, Mask, Rect } from 'react-native-svg';

import type { Size } from '@/domain/fitSize';
import type { Mark } from '@/domain/marks/mark';
import { getMaskPaint } from '@/domain/marks/markShapes';
import { colors } from '@/theme/tokens';

import MarkPaths from './MarkPaths';

export const TINT_OPACITY = 0.5;
const ARROW_OUTLINE_WIDTH_FACTOR = 1.7;

type MarksOverlayProps = {
    marks: Mark[];
    /** The uncropped image that the marks were drawn on. */
    imageSize: Size;
    /** Must match the `contentFit` of the image underneath. */
    contentFit?: 'cover' | 'contain';
};

/** Read-only marks that fill their parent. The tint is drawn through the same mask that the server renders. */
const MarksOverlay = ({ marks, imageSize: { width, height }, contentFit = 'cover' }: MarksOverlayProps): ReactNode => {
    const maskId = useId().replace(/\W/g, '');
    const [arrows, strokes] = partition(marks, ({ kind }) => kind === 'arrow');
    const area = { x: 0, y: 0, width, height };

    return (
        <View aria-hidden style={styles.overlay}>
            <Svg
                width="100%"
                height="100%"
                viewBox={`0 0 ${width} ${height}`}
                preserveAspectRatio={contentFit === 'cover' ? 'xMidYMid slice' : 'xMidYMid meet'}
            >
                <Defs>
                    <Mask id={maskId} maskUnits="userSpaceOnUse" {...area}>
                        {strokes.map((mark, index) => (
                            <MarkPaths key={index} mark={mark} paint={getMaskPaint(mark)} />
                        ))}
                    </Mask>
                </Defs>
                {strokes.length > 0 && (
                    <Rect {...area} fill={colors.focus} fillOpacity={TINT_OPACITY} mask={`url(#${maskId})`} />
                )}
                {arrows.map((mark, index) => (
                    <G key={index}>
                        <MarkPaths mark={mark} paint={colors.text} widthFactor={ARROW_OUTLINE_WIDTH_FACTOR} />
                        <MarkPaths mark={mark} paint={colors.focus} />
                    </G>
                ))}
            </Svg>
        </View>
    );
};

export default memo(MarksOverlay);

const styles = StyleSheet.create({ overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
