import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';

import AppText from '@/components/primitives/AppText';
import { colors, sizes, spacing } from '@/theme/tokens';

type DisclosureRowProps = { icon: LucideIcon; label: string; text: string };

const DisclosureRow = ({ icon: Icon, label, text }: DisclosureRowProps): ReactNode => (
    <View accessible style={styles.row}>
        <Icon size={sizes.icon} color={colors.link} />
        <View style={styles.text}>
            <AppText variant="label" color="textSecondary">
                {label}
            </AppText>
            <AppText>{text}</AppText>
        </View>
    </View>
);

export default DisclosureRow;

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    text: { flex: 1 },
});
