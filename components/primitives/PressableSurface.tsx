import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacities } from '@/theme/tokens';

type PressableSurfaceProps = Omit<PressableProps, 'style' | 'disabled'> & {
    /** The accessible name. */
    label: string;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
};

/** The base of everything tappable: it has a name and a role, and shows that it is pressed or disabled. */
const PressableSurface = ({ label, isDisabled = false, style, ...props }: PressableSurfaceProps): ReactNode => (
    <Pressable
        role="button"
        aria-label={label}
        disabled={isDisabled}
        {...props}
        style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
);

export default PressableSurface;

const styles = StyleSheet.create({
    pressed: { opacity: opacities.pressed },
    disabled: { opacity: opacities.disabled },
});
