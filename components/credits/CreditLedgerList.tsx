import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ReceiptText from 'lucide-react-native/icons/receipt-text';

import AppText from '@/components/primitives/AppText';
import MessageView from '@/components/primitives/MessageView';
import RecordList from '@/components/shell/RecordList';
import { useCreditLedgerQuery } from '@/hooks/queries/useCreditLedgerQuery';
import { spacing } from '@/theme/tokens';

import LedgerEntryRow from './LedgerEntryRow';

const ROW_HEIGHT = 64;

/** The user's credit history, newest first, scrolling together with `children` above it. */
const CreditLedgerList = ({ children }: PropsWithChildren): ReactNode => (
    <RecordList
        result={useCreditLedgerQuery()}
        skeletonStyle={styles.skeleton}
        renderItem={(entry) => <LedgerEntryRow entry={entry} />}
        empty={
            <MessageView icon={ReceiptText} title="No history yet" text="Credits that you buy and spend appear here." />
        }
        header={
            <View style={styles.header}>
                {children}
                <AppText variant="heading">History</AppText>
            </View>
        }
    />
);

export default CreditLedgerList;

const styles = StyleSheet.create({ header: { gap: spacing.xl }, skeleton: { height: ROW_HEIGHT } });
