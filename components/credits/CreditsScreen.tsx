import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';

import InlineNotice from '@/components/primitives/InlineNotice';
import DetailScreen from '@/components/shell/DetailScreen';
import ScrollPage from '@/components/shell/ScrollPage';
import { ListPaneContext } from '@/context/listPane';
import { useServices } from '@/context/services';
import { useActiveSubscription } from '@/hooks/queries/useActiveSubscription';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme/tokens';

import BalanceCard from './BalanceCard';
import CreditLedgerList from './CreditLedgerList';
import CreditShop from './CreditShop';

const WEB_TEXT = 'Buy credits and plans in the Lintel app on your phone or tablet. They appear here right away.';

const CreditsScreen = (): ReactNode => {
    const { billing } = useServices();
    const subscription = useActiveSubscription();
    const { isWide, width } = useWindowLayout();

    const overview = (
        <View style={styles.overview}>
            <BalanceCard subscription={subscription} />
            {billing === null ? (
                <InlineNotice icon={TabletSmartphone} text={WEB_TEXT} />
            ) : (
                <CreditShop billing={billing} canSubscribe={subscription === null} />
            )}
        </View>
    );

    return (
        <DetailScreen title="Credits and plan">
            {isWide ? (
                <View style={styles.panes}>
                    <View style={styles.pane}>
                        <ScrollPage>{overview}</ScrollPage>
                    </View>
                    <View style={styles.pane}>
                        <ListPaneContext value={{ width: width / 2 }}>
                            <CreditLedgerList />
                        </ListPaneContext>
                    </View>
                </View>
            ) : (
                <CreditLedgerList>{overview}</CreditLedgerList>
            )}
        </DetailScreen>
    );
};

export default CreditsScreen;

const styles = StyleSheet.create({
    overview: { gap: spacing.xl },
    panes: { flex: 1, flexDirection: 'row' },
    pane: { flex: 1 },
});
