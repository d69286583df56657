import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { colors, spacing } from '@/theme/tokens';

const GRID_SIZE = spacing.xl;
const WALLS_PATH = 'M70 100H2V2H45M85 2H158V30M158 72V100H96M104 2V52H128M150 52H158';
const FIXTURES_PATH = 'M45 2H85M158 30V72M70 100V74A26 26 0 0 1 96 100M14 22H30V70H14ZM42 34H58V58H42Z';

/** Drafting paper with a plan on it, for a project that has no image yet. */
const BlankCover = (): ReactNode => {
    const patternId = useId().replace(/\W/g, '');
    return (
        <View aria-hidden style={styles.paper}>
            <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
                <Defs>
                    <Pattern id={patternId} width={GRID_SIZE} height={GRID_SIZE} patternUnits="userSpaceOnUse">
                        <Path d={`M0 ${GRID_SIZE}V0H${GRID_SIZE}`} fill="none" stroke={colors.focusRing} />
                    </Pattern>
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
            </Svg>
            <Svg width="50%" height="40%" viewBox="0 0 160 102" fill="none" stroke={colors.focus} style={styles.plan}>
                <Path d={WALLS_PATH} strokeWidth={3} />
                <Path d={FIXTURES_PATH} strokeWidth={0.75} />
            </Svg>
        </View>
    );
};

export default BlankCover;

const styles = StyleSheet.create({
    paper: { ...StyleSheet.absoluteFill, backgroundColor: colors.tinted },
    plan: { position: 'absolute', top: '20%', left: '25%' },
});
