import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import AppText from './AppText';
import PressableSurface from './PressableSurface';

type PillButtonProps = {
    label: string;
    onPress: () => void;
    icon?: LucideIcon;
    /** When set, the pill is one option of a group. */
    isSelected?: boolean;
    isDisabled?: boolean;
};

const PillButton = ({ label, onPress, icon: Icon, isSelected, isDisabled }: PillButtonProps): ReactNode => {
    const color = isSelected ? 'textInverse' : 'text';
    return (
        <PressableSurface
            label={label}
            role={isSelected === undefined ? 'button' : 'radio'}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onPress()}
            style={styles.target}
        >
            <View style={[styles.pill, isSelected && styles.selected]}>
                {Icon && <Icon size={sizes.iconSmall} color={colors[color]} />}
                <AppText variant="label" color={color} numberOfLines={1}>
                    {label}
                </AppText>
            </View>
        </PressableSurface>
    );
};

export default PillButton;

const styles = StyleSheet.create({
    target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    pill: {
        minHeight: sizes.chip,
        minWidth: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.pill,
        backgroundColor: colors.chip,
    },
    selected: { backgroundColor: colors.text },
});
