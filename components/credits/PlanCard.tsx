import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import type { Offer } from '@/domain/billing/offers';
import type { Store } from '@/domain/records/billing';
import { findSetting } from '@/services/settings';
import { colors, radii, spacing } from '@/theme/tokens';
import { formatBillingPeriod, STORE_NAMES } from '@/util/credits';
import { openLink } from '@/util/openLink';
import { formatCount } from '@/util/text';

const LEGAL_LINKS = [
    { label: 'Terms of use', url: findSetting('LINTEL_TERMS_URL') },
    { label: 'Privacy policy', url: findSetting('LINTEL_PRIVACY_URL') },
].flatMap(({ label, url }) => (url === null ? [] : { label, url }));

type PlanCardProps = {
    plan: Offer & { kind: 'subscription' };
    store: Store;
    isBusy: boolean;
    isDisabled: boolean;
    onPress: () => void;
};

const PlanCard = ({ plan, store, ...buttonProps }: PlanCardProps): ReactNode => {
    const period = plan.period ? formatBillingPeriod(plan.period) : 'every billing period';
    return (
        <View style={styles.card}>
            <View style={styles.summary}>
                <View>
                    <AppText variant="headline" role="heading">
                        {plan.name}
                    </AppText>
                    <AppText color="link">{`${formatCount(plan.credits, 'credit')} ${period}`}</AppText>
                </View>
                <AppText variant="heading" role="none">
                    {plan.displayPrice}
                </AppText>
            </View>
            <ActionButton label="Subscribe" {...buttonProps} />
            <AppText variant="caption" color="textSecondary">
                Renews automatically at {plan.displayPrice} {period}, charged to your {STORE_NAMES[store]} account. To
                stop, cancel there at least 24 hours before it renews. Unused credits stay yours.
            </AppText>
            {LEGAL_LINKS.length > 0 && (
                <View style={styles.summary}>
                    {LEGAL_LINKS.map(({ label, url }) => (
                        <ActionButton key={label} label={label} variant="link" onPress={() => openLink(url)} />
                    ))}
                </View>
            )}
        </View>
    );
};

export default PlanCard;

const styles = StyleSheet.create({
    card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.tinted },
    summary: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md,
    },
});
