import type { ReactNode } from 'react';

import Sparkles from 'lucide-react-native/icons/sparkles';

import type { CloseSheet } from '@/context/sheets';
import { ERROR_MESSAGES } from '@/domain/errors/errorMessages';
import { formatCount, formatNumber } from '@/util/text';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

type NotEnoughCreditsSheetProps = { creditsCost: number; balance: number; onClose: CloseSheet<boolean> };

/** Closes with true when the user chooses to buy credits. */
const NotEnoughCreditsSheet = ({ creditsCost, balance, onClose }: NotEnoughCreditsSheetProps): ReactNode => (
    <SheetLayout
        icon={Sparkles}
        title={ERROR_MESSAGES.insufficient_credits}
        text={`This needs ${formatCount(creditsCost, 'credit')} and you have ${formatNumber(balance)}. Your work stays as it is while you get more.`}
    >
        <SheetActions
            cancelLabel="Not now"
            confirmLabel="Get credits"
            onCancel={() => onClose(false)}
            onConfirm={() => onClose(true)}
        />
    </SheetLayout>
);

export default NotEnoughCreditsSheet;
