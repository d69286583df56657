import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Check from 'lucide-react-native/icons/check';

import PressableSurface from '@/components/primitives/PressableSurface';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

type PaletteRowProps = { codes: string[]; checkedCodes: string[]; onPick: (code: string) => void };

const PaletteRow = ({ codes, checkedCodes, onPick }: PaletteRowProps): ReactNode => (
    <View style={styles.row}>
        {codes.map((code) => (
            <PressableSurface
                key={code}
                label={`Use ${code}`}
                aria-selected={checkedCodes.includes(code)}
                onPress={() => onPick(code)}
                style={[styles.swatch, { backgroundColor: code }]}
            >
                {checkedCodes.includes(code) && (
                    <View style={styles.check}>
                        <Check size={sizes.iconSmall} color={colors.text} />
                    </View>
                )}
            </PressableSurface>
        ))}
    </View>
);

export default PaletteRow;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: spacing.xs },
    swatch: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
        borderWidth: StyleSheet.hairlineWidth,
        borderColor: colors.border,
    },
    check: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.scrim },
});
