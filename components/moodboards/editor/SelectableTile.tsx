import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import { colors, radii, spacing } from '@/theme/tokens';

import SelectionRing from './SelectionRing';

type SelectableTileProps = PropsWithChildren<{
    label: string;
    /** The tile's index among the selected ones, or -1 when it is not selected. */
    selectionIndex: number;
    onPress: () => void;
    style: StyleProp<ViewStyle>;
}>;

/** One picture of an ordered multiple choice. */
const SelectableTile = ({ label, selectionIndex, onPress, style, children }: SelectableTileProps): ReactNode => {
    const isSelected = selectionIndex >= 0;
    return (
        <PressableSurface
            label={label}
            role="checkbox"
            aria-checked={isSelected}
            onPress={onPress}
            style={[styles.tile, style]}
        >
            <View style={styles.picture}>{children}</View>
            {isSelected && <SelectionRing />}
            {isSelected && (
                <View style={styles.number}>
                    <AppText variant="micro">{selectionIndex + 1}</AppText>
                </View>
            )}
        </PressableSurface>
    );
};

export default SelectableTile;

const styles = StyleSheet.create({
    tile: { padding: spacing.xs },
    picture: { borderRadius: radii.control, overflow: 'hidden' },
    number: {
        position: 'absolute',
        top: spacing.sm,
        right: spacing.sm,
        width: spacing.xl,
        height: spacing.xl,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.accent,
    },
});
