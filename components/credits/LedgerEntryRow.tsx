import type { ReactNode } from 'react';

import type { LucideIcon } from 'lucide-react-native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';

import AppText from '@/components/primitives/AppText';
import ListRow from '@/components/primitives/ListRow';
import RowGroup from '@/components/primitives/RowGroup';
import type { LedgerEntry } from '@/domain/records/credits';
import { formatDayAndTime } from '@/util/dates';
import { formatNumber } from '@/util/text';

const describeEntry = ({ reason, delta, jobType }: LedgerEntry): { label: string; icon: LucideIcon } => {
    const isVideo = jobType === 'video';
    switch (reason) {
        case 'purchase':
            return { label: 'Credit pack', icon: ShoppingBag };
        case 'subscription_grant':
            return { label: 'Credits from your plan', icon: CalendarSync };
        case 'job_charge':
            return isVideo
                ? { label: 'Video generation', icon: Clapperboard }
                : { label: 'Image generation', icon: Sparkles };
        case 'refund':
            return { label: `Refund for a failed or canceled ${isVideo ? 'video' : 'image'}`, icon: Undo2 };
        case 'store_refund': {
            const label = delta > 0 ? 'Refund reversed by the store' : 'Purchase refunded by the store';
            return { label, icon: ReceiptText };
        }
    }
};

const LedgerEntryRow = ({ entry }: { entry: LedgerEntry }): ReactNode => {
    const { delta, createdAt } = entry;
    const { label, icon } = describeEntry(entry);
    const isGain = delta > 0;
    return (
        <RowGroup>
            <ListRow
                icon={icon}
                label={label}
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
