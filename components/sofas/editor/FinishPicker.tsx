import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Svg, { Circle, Defs, Path, Pattern } from 'react-native-svg';

import PanelSection from '@/components/primitives/PanelSection';
import PressableSurface from '@/components/primitives/PressableSurface';
import { getFinish, SOFA_LINES, type Fabric, type Finish } from '@/domain/sofas/lines';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { joinDetails } from '@/util/text';

import type { DesignEditor } from './useDesignEditor';

const RADIUS = sizes.touchTarget / 2;

/** One repeat of each fabric's texture: a weave, loops, and a diagonal pile. */
const TEXTURES: Record<Fabric, { size: number; path: string; opacity: number }> = {
    linen: { size: 3, path: 'M0 1.5h3M1.5 0v3', opacity: 0.16 },
    boucle: { size: 7, path: 'M0.5 2a1.3 1.3 0 1 1 1.3 1.3M6.4 5a1.3 1.3 0 1 1 -1.3 -1.3', opacity: 0.24 },
    velvet: { size: 2, path: 'M0 2l2 -2', opacity: 0.12 },
};

const Swatch = ({ finish: { id, fabric, color } }: { finish: Finish }): ReactNode => {
    const { size, path, opacity } = TEXTURES[fabric];
    return (
        <Svg width={2 * RADIUS} height={2 * RADIUS}>
            <Defs>
                <Pattern id={id} width={size} height={size} patternUnits="userSpaceOnUse">
                    <Path d={path} fill="none" stroke={colors.black} strokeWidth={0.7} strokeOpacity={opacity} />
                </Pattern>
            </Defs>
            <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={color} />
            <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={`url(#${id})`} />
        </Svg>
    );
};

const FinishPicker = ({ editor: { design, editDesign } }: { editor: DesignEditor }): ReactNode => {
    const selectedFinish = getFinish(design);
    return (
        <PanelSection title={joinDetails('Finish', selectedFinish.name)}>
            <View role="radiogroup" aria-label="Finish" style={styles.options}>
                {SOFA_LINES[design.line].finishes.map((finish) => (
                    <PressableSurface
                        key={finish.id}
                        label={finish.name}
                        role="radio"
                        aria-checked={finish === selectedFinish}
                        onPress={() => editDesign({ finish: finish.id })}
                        style={[styles.option, finish === selectedFinish && styles.selected]}
                    >
                        <Swatch finish={finish} />
                    </PressableSurface>
                ))}
            </View>
        </PanelSection>
    );
};

export default FinishPicker;

const styles = StyleSheet.create({
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    option: { padding: 2, borderWidth: 2, borderColor: colors.card, borderRadius: radii.pill },
    selected: { borderColor: colors.link },
});
