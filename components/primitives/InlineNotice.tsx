import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import AppText from './AppText';
import { TONE_COLORS, type Tone } from './StatusBadge';

type InlineNoticeProps = { text: string; tone?: Tone; icon?: LucideIcon; action?: ReactNode };

const InlineNotice = ({ text, tone = 'info', icon: Icon = Info, action }: InlineNoticeProps): ReactNode => {
    const toneColors = TONE_COLORS[tone];
    return (
        <View style={[styles.notice, { backgroundColor: colors[toneColors.surface] }]}>
            <Icon size={sizes.icon} color={colors[toneColors.text]} />
            <AppText
                variant="label"
                color={toneColors.text}
                role={tone === 'danger' ? 'alert' : undefined}
                style={styles.text}
            >
                {text}
            </AppText>
            {action}
        </View>
    );
};

export default InlineNotice;

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.md,
        borderRadius: radii.card,
    },
    text: { flex: 1, paddingVertical: spacing.md },
});
