import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';

import AppText from './AppText';

export const TONE_COLORS = {
    neutral: { text: 'text', surface: 'control' },
    info: { text: 'link', surface: 'tinted' },
    success: { text: 'success', surface: 'successSurface' },
    warning: { text: 'warning', surface: 'warningSurface' },
    danger: { text: 'danger', surface: 'dangerSurface' },
    /** For a label on a photograph. */
    overlay: { text: 'text', surface: 'scrim' },
} as const;

export type Tone = keyof typeof TONE_COLORS;

type StatusBadgeProps = { label: string; tone?: Tone; icon?: LucideIcon; style?: StyleProp<ViewStyle> };

const StatusBadge = ({ label, tone = 'neutral', icon: Icon, style }: StatusBadgeProps): ReactNode => {
    const { text, surface } = TONE_COLORS[tone];
    return (
        <View style={[styles.badge, { backgroundColor: colors[surface] }, style]}>
            {Icon && <Icon size={sizes.iconSmall} color={colors[text]} />}
            <AppText
                variant="micro"
                color={text}
                numberOfLines={1}
                maxFontSizeMultiplier={tone === 'overlay' ? MAX_BAR_FONT_SCALE : undefined}
                style={styles.label}
            >
                {label}
            </AppText>
        </View>
    );
};

export default StatusBadge;

const styles = StyleSheet.create({
    badge: {
        maxWidth: '100%',
        alignSelf: 'flex-start',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.control,
    },
    label: { flexShrink: 1 },
});
