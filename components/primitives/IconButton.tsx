import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import { colors, radii, sizes } from '@/theme/tokens';

import PressableSurface from './PressableSurface';

const BACKGROUNDS = { card: colors.card, overlay: colors.scrim, plain: undefined };

type IconButtonProps = {
    label: string;
    icon: LucideIcon;
    onPress: () => void;
    /** `overlay` sits on a photograph. */
    variant?: keyof typeof BACKGROUNDS;
    isSelected?: boolean;
    isBusy?: boolean;
    isDisabled?: boolean;
};

const IconButton = ({
    label,
    icon: Icon,
    onPress,
    variant = 'card',
    isSelected,
    isBusy = false,
    isDisabled = false,
}: IconButtonProps): ReactNode => (
    <PressableSurface
        label={label}
        aria-selected={isSelected}
        aria-busy={isBusy}
        isDisabled={isDisabled || isBusy}
        onPress={() => onPress()}
        style={[styles.button, { backgroundColor: isSelected ? colors.accent : BACKGROUNDS[variant] }]}
    >
        {isBusy ? <ActivityIndicator color={colors.text} /> : <Icon size={sizes.iconLarge} color={colors.text} />}
    </PressableSurface>
);

export default IconButton;

const styles = StyleSheet.create({
    button: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.card,
    },
});
