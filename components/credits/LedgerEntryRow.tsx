import type { ReactNode } from 'react';

import type { LucideIcon } from 'lucide-react-native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';

import AppText from '@/components/primitives/AppText';
import ListRow from '@/components/primitives/ListRow';
import RowGroup from '@/components/primitives/RowGroup';
import type { LedgerEntry, LedgerReason } from '@/domain/records/credits';
import { formatDayAndTime } from '@/util/dates';
import { formatNumber } from '@/util/text';

const REASONS: Record<LedgerReason, { label: string; icon: LucideIcon }> = {
    purchase: { label: 'Credit pack', icon: ShoppingBag },
    subscription_grant: { label: 'Credits from your plan', icon: CalendarSync },
    job_charge: { label: 'Generation', icon: Sparkles },
    refund: { label: 'Refund for a failed or canceled generation', icon: Undo2 },
    store_refund: { label: 'Purchase refunded by the store', icon: ReceiptText },
};

const LedgerEntryRow = ({ entry: { reason, delta, createdAt } }: { entry: LedgerEntry }): ReactNode => {
    const { label, icon } = REASONS[reason];
    const isGain = delta > 0;
    return (
        <RowGroup>
            <ListRow
                icon={icon}
                label={reason === 'store_refund' && isGain ? 'Refund reversed by the store' : label}
                description={formatDayAndTime(createdAt)}
                trailing={
                    <AppText variant="headline" color={isGain ? 'success' : 'text'} isTabular>
                        {`${isGain ? '+' : '−'}${formatNumber(Math.abs(delta))}`}
                    </AppText>
                }
            />
        </RowGroup>
    );
};

export default LedgerEntryRow;
