import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Image } from 'expo-image';

import arcoPicture from '@/assets/sofas/arco.jpg';
import pianoPicture from '@/assets/sofas/piano.jpg';
import AppText from '@/components/primitives/AppText';
import PanelSection from '@/components/primitives/PanelSection';
import PressableSurface from '@/components/primitives/PressableSurface';
import { lineIdSchema, type LineId } from '@/domain/records/sofaConfig';
import { changeLine } from '@/domain/sofas/designEdits';
import { SOFA_LINES } from '@/domain/sofas/lines';
import { colors, radii, spacing } from '@/theme/tokens';

import type { DesignEditor } from './useDesignEditor';

const PICTURES: Record<LineId, number> = { lineA: pianoPicture, lineB: arcoPicture };

const LinePicker = ({ editor: { design, editDesign } }: { editor: DesignEditor }): ReactNode => (
    <PanelSection title="Line">
        <View role="radiogroup" aria-label="Line" style={styles.options}>
            {lineIdSchema.options.map((line) => {
                const { name } = SOFA_LINES[line];
                const changedDesign = changeLine(design, line);
                return (
                    <PressableSurface
                        key={line}
                        label={name}
                        role="radio"
                        aria-checked={line === design.line}
                        isDisabled={changedDesign === null}
                        onPress={() => changedDesign && editDesign(changedDesign)}
                        style={[styles.option, line === design.line && styles.selected]}
                    >
                        <Image source={PICTURES[line]} style={styles.picture} />
                        <AppText variant="bodyStrong" style={styles.name}>
                            {changedDesign ? name : `${name} would overlap`}
                        </AppText>
                    </PressableSurface>
                );
            })}
        </View>
    </PanelSection>
);

export default LinePicker;

const styles = StyleSheet.create({
    options: { flexDirection: 'row', gap: spacing.sm },
    option: {
        flex: 1,
        borderWidth: 2,
        borderColor: colors.card,
        borderRadius: radii.card,
        backgroundColor: colors.input,
        overflow: 'hidden',
    },
    selected: { borderColor: colors.link },
    picture: { aspectRatio: 2 },
    name: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
