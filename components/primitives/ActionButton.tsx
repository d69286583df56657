import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import AppText from './AppText';
import PressableSurface from './PressableSurface';

type ActionButtonProps = {
    label: string;
    onPress: () => void;
    variant?: 'primary' | 'secondary' | 'danger' | 'link';
    icon?: LucideIcon;
    isLarge?: boolean;
    isBusy?: boolean;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
};

const ActionButton = ({
    label,
    onPress,
    variant = 'primary',
    icon: Icon,
    isLarge = false,
    isBusy = false,
    isDisabled = false,
    style,
}: ActionButtonProps): ReactNode => {
    const color = variant === 'link' ? 'link' : 'text';
    return (
        <PressableSurface
            label={label}
            aria-busy={isBusy}
            isDisabled={isDisabled || isBusy}
            onPress={() => onPress()}
            style={[styles.button, isLarge && styles.large, styles[variant], style]}
        >
            {isBusy && <ActivityIndicator color={colors[color]} />}
            {!isBusy && Icon && <Icon size={sizes.icon} color={colors[color]} />}
            <AppText variant={isLarge ? 'headline' : 'bodyStrong'} color={color} isCentered style={styles.label}>
                {label}
            </AppText>
        </PressableSurface>
    );
};

export default ActionButton;

const styles = StyleSheet.create({
    button: {
        minWidth: sizes.touchTarget,
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.control,
    },
    large: { minHeight: sizes.largeControl, borderRadius: radii.card },
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.control },
    danger: { backgroundColor: colors.dangerFill },
    link: { paddingHorizontal: 0 },
    label: { flexShrink: 1 },
});
