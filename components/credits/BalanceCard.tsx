import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Sparkles from 'lucide-react-native/icons/sparkles';

import AppText from '@/components/primitives/AppText';
import IconTile from '@/components/primitives/IconTile';
import RowGroup from '@/components/primitives/RowGroup';
import SkeletonBlock from '@/components/primitives/SkeletonBlock';
import { useIsOffline } from '@/context/connection';
import { CREDIT_COSTS } from '@/domain/jobs/costs';
import type { Subscription } from '@/domain/records/billing';
import { useCreditBalanceQuery } from '@/hooks/queries/useCreditBalance';
import { spacing, typography } from '@/theme/tokens';
import { formatCount } from '@/util/text';

import CurrentPlanRow from './CurrentPlanRow';

const COST_TEXT = `An image costs ${formatCount(CREDIT_COSTS.image, 'credit')}, a video ${CREDIT_COSTS.video}. Credits never expire.`;
const NEGATIVE_BALANCE_TEXT = 'A refunded purchase took back credits that were already spent.';

/** `subscription` is undefined while it loads. */
const BalanceCard = ({ subscription }: { subscription: Subscription | null | undefined }): ReactNode => {
    const { data, error } = useCreditBalanceQuery();
    const isOffline = useIsOffline();
    const balance = data?.balance;
    const placeholder =
        isOffline || error !== null ? (
            <AppText variant="headline">Balance unavailable</AppText>
        ) : (
            <SkeletonBlock style={styles.skeleton} />
        );

    return (
        <RowGroup>
            <View style={styles.balance}>
                <View style={styles.text}>
                    {balance === undefined ? (
                        placeholder
                    ) : (
                        <AppText variant="display">{formatCount(balance, 'credit')}</AppText>
                    )}
                    <AppText variant="caption" color="textSecondary">
                        {balance !== undefined && balance < 0 ? NEGATIVE_BALANCE_TEXT : COST_TEXT}
                    </AppText>
                </View>
                <IconTile icon={Sparkles} />
            </View>
            {subscription !== undefined && <CurrentPlanRow subscription={subscription} />}
        </RowGroup>
    );
};

export default BalanceCard;

const styles = StyleSheet.create({
    balance: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
    text: { flex: 1, gap: spacing.xs },
    skeleton: { width: '50%', height: typography.display.lineHeight },
});
