import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';

import InlineNotice from '@/components/primitives/InlineNotice';
import DetailScreen from '@/components/shell/DetailScreen';
import { useServices } from '@/context/services';
import { useActiveSubscription } from '@/hooks/queries/useActiveSubscription';
import { spacing } from '@/theme/tokens';

import BalanceCard from './BalanceCard';
import CreditLedgerList from './CreditLedgerList';
import CreditShop from './CreditShop';

const WEB_TEXT = 'Buy credits and plans in the Lintel app on your phone or tablet. They appear here right away.';

const CreditsScreen = (): ReactNode => {
    const { billing } = useServices();
    const subscription = useActiveSubscription();

    return (
        <DetailScreen title="Credits and plan">
            <CreditLedgerList>
                <View style={styles.sections}>
                    <BalanceCard subscription={subscription} />
                    {billing === null ? (
                        <InlineNotice icon={TabletSmartphone} text={WEB_TEXT} />
                    ) : (
                        <CreditShop billing={billing} canSubscribe={subscription === null} />
                    )}
                </View>
            </CreditLedgerList>
        </DetailScreen>
    );
};

export default CreditsScreen;

const styles = StyleSheet.create({ sections: { gap: spacing.xl } });
