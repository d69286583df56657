import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import WifiOff from 'lucide-react-native/icons/wifi-off';

import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import InlineNotice from '@/components/primitives/InlineNotice';
import SkeletonBlock from '@/components/primitives/SkeletonBlock';
import { useIsOffline } from '@/context/connection';
import { getSavingPercent, type Offer } from '@/domain/billing/offers';
import { usePurchase } from '@/hooks/mutations/usePurchase';
import { useRestorePurchases } from '@/hooks/mutations/useRestorePurchases';
import { useOffersQuery } from '@/hooks/queries/useOffersQuery';
import type { Billing } from '@/services/billing/types';
import { spacing } from '@/theme/tokens';

import PackCard from './PackCard';
import PlanCard from './PlanCard';
import PurchaseNotice from './PurchaseNotice';
import RestoreNotice from './RestoreNotice';

const SKELETON_HEIGHT = 160;

const CreditShop = ({ billing, canSubscribe }: { billing: Billing; canSubscribe: boolean }): ReactNode => {
    const isOffline = useIsOffline();
    const { data: offers, error, refetch } = useOffersQuery(billing);
    const purchase = usePurchase(billing);
    const restore = useRestorePurchases(billing);
    const isDisabled = isOffline || purchase.isPending || restore.isPending;
    const packs = offers?.filter((offer) => offer.kind === 'pack') ?? [];
    const plans = offers?.filter((offer) => offer.kind === 'subscription') ?? [];

    const getButtonProps = (offer: Offer): { isBusy: boolean; isDisabled: boolean; onPress: () => void } => ({
        isBusy: purchase.isPending && purchase.variables.productId === offer.productId,
        isDisabled,
        onPress: () => {
            restore.reset();
            purchase.mutate(offer);
        },
    });
    const restorePurchases = (): void => {
        purchase.reset();
        restore.mutate();
    };
    // The outcome appears beside the button that was pressed, so it is on screen however far the page is scrolled.
    const renderOutcome = (kind: Offer['kind']): ReactNode =>
        purchase.variables?.kind === kind && (
            <>
                {purchase.data && <PurchaseNotice outcome={purchase.data} />}
                <ErrorNotice error={purchase.error} />
            </>
        );

    return (
        <View style={styles.shop}>
            <AppText variant="heading">Add credits</AppText>
            {isOffline && <InlineNotice tone="warning" icon={WifiOff} text="Needs internet" />}
            {!isOffline && !offers && error && (
                <>
                    <ErrorNotice error={error} />
                    <ActionButton label="Retry" variant="secondary" onPress={refetch} />
                </>
            )}
            {!isOffline && !offers && !error && <SkeletonBlock style={styles.skeleton} />}
            {packs.length > 0 && (
                <View style={styles.packs}>
                    {packs.map((pack) => (
                        <PackCard
                            key={pack.productId}
                            pack={pack}
                            savingPercent={getSavingPercent(pack, packs)}
                            {...getButtonProps(pack)}
                        />
                    ))}
                </View>
            )}
            {renderOutcome('pack')}
            {canSubscribe &&
                plans.map((plan) => (
                    <PlanCard key={plan.productId} plan={plan} store={billing.store} {...getButtonProps(plan)} />
                ))}
            {renderOutcome('subscription')}
            {restore.data && <RestoreNotice redemptions={restore.data} />}
            <ErrorNotice error={restore.error} />
            <ActionButton
                label="Restore purchases"
                variant="link"
                isBusy={restore.isPending}
                isDisabled={isDisabled}
                onPress={restorePurchases}
            />
        </View>
    );
};

export default CreditShop;

const styles = StyleSheet.create({
    shop: { gap: spacing.md },
    packs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    skeleton: { height: SKELETON_HEIGHT },
});
