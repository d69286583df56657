import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import InitialsAvatar from '@/components/primitives/InitialsAvatar';
import { useCurrentWorkspace } from '@/context/workspace';
import { useCreditBalance } from '@/hooks/queries/useCreditBalance';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, spacing } from '@/theme/tokens';
import { formatCount, formatNumber } from '@/util/text';

const ProfileSummary = (): ReactNode => {
    const { profile } = useCurrentWorkspace();
    const creditBalance = useCreditBalance();
    const { hasLargeText } = useWindowLayout();

    return (
        <View style={[styles.card, !hasLargeText && styles.row]}>
            <InitialsAvatar name={profile.name} isLarge />
            <View style={!hasLargeText && styles.identity}>
                <AppText variant="headline" numberOfLines={2}>
                    {profile.name}
                </AppText>
                <AppText variant="caption" color="link" numberOfLines={1}>
                    {profile.email}
                </AppText>
            </View>
            {creditBalance !== undefined && (
                <View
                    accessible
                    aria-label={formatCount(creditBalance, 'credit')}
                    style={!hasLargeText && styles.balance}
                >
                    <AppText variant="heading" role="none">
                        {formatNumber(creditBalance)}
                    </AppText>
                    <AppText variant="caption" color="link">
                        {creditBalance === 1 ? 'credit' : 'credits'}
                    </AppText>
                </View>
            )}
        </View>
    );
};

export default ProfileSummary;

const styles = StyleSheet.create({
    card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.tinted },
    row: { flexDirection: 'row', alignItems: 'center' },
    identity: { flex: 1 },
    balance: { alignItems: 'flex-end' },
});
