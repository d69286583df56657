import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Ban from 'lucide-react-native/icons/ban';
import Plus from 'lucide-react-native/icons/plus';

import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import { moduleTypeSchema } from '@/domain/records/sofaConfig';
import { addModule } from '@/domain/sofas/designEdits';
import { MAX_SOFA_MODULES } from '@/domain/sofas/limits';
import { SOFA_LINES } from '@/domain/sofas/lines';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';

import SofaDrawing from '../SofaDrawing';
import type { DesignEditor } from './useDesignEditor';

const TILE_SIZE = { minWidth: 104, height: 124 };
const MODULE_SCALE = 0.42;

/** Adds after the selected module, or at the right end. A module that connects nowhere is disabled. */
const ModuleTray = ({ editor: { design, selectedIndex, editDesign } }: { editor: DesignEditor }): ReactNode => {
    const preferredIndex = selectedIndex === null ? design.modules.length : selectedIndex + 1;
    return (
        <View style={styles.tray}>
            {design.modules.length >= MAX_SOFA_MODULES && (
                <AppText variant="caption" color="warning" isCentered>
                    A sofa has at most {MAX_SOFA_MODULES} modules.
                </AppText>
            )}
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tiles}>
                {moduleTypeSchema.options.map((type) => {
                    const { name } = SOFA_LINES[design.line].modules[type];
                    const addition = addModule(design, type, preferredIndex);
                    const Icon = addition ? Plus : Ban;
                    return (
                        <PressableSurface
                            key={type}
                            label={`Add ${name}`}
                            isDisabled={addition === null}
                            onPress={() => addition && editDesign(addition.design, addition.index)}
                            style={styles.tile}
                        >
                            <SofaDrawing
                                design={{ ...design, modules: [type], leftArm: 'none', rightArm: 'none' }}
                                maxScale={MODULE_SCALE}
                            />
                            <View style={styles.caption}>
                                <Icon size={sizes.iconSmall} color={addition ? colors.link : colors.textSecondary} />
                                <AppText variant="label" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                                    {name}
                                </AppText>
                            </View>
                        </PressableSurface>
                    );
                })}
            </ScrollView>
        </View>
    );
};

export default ModuleTray;

const styles = StyleSheet.create({
    tray: { gap: spacing.sm },
    tiles: { flexGrow: 1, gap: spacing.sm },
    tile: {
        ...TILE_SIZE,
        flex: 1,
        gap: spacing.xs,
        padding: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.card,
    },
    caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
