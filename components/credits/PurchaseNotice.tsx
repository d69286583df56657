import { type ComponentProps, type ReactNode } from 'react';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';

import InlineNotice from '@/components/primitives/InlineNotice';
import LiveRegion from '@/components/primitives/LiveRegion';
import { MAX_SANDBOX_CREDITS } from '@/domain/billing/limits';
import type { PurchaseOutcome } from '@/services/billing/types';
import { formatAddedCredits } from '@/util/credits';

type Notice = ComponentProps<typeof InlineNotice>;

const NOTICES: Record<Exclude<PurchaseOutcome['status'], 'credited'>, Notice> = {
    canceled: { tone: 'neutral', text: "Purchase canceled. You weren't charged." },
    pending: {
        tone: 'warning',
        icon: Clock,
        text: 'Your payment is waiting for approval. The credits are added as soon as the store confirms it.',
    },
    unconfirmed: {
        tone: 'warning',
        icon: Clock,
        text: "Your payment went through, but we couldn't confirm it yet. Tap Restore purchases, or the credits are added the next time you open Lintel.",
    },
    refunded: { tone: 'warning', text: 'This purchase was refunded, so no credits were added.' },
    other_account: { tone: 'warning', text: 'This purchase belongs to another Lintel account.' },
    sandbox_limit: {
        tone: 'warning',
        text: `Test purchases add at most ${MAX_SANDBOX_CREDITS} credits to an account, so none were added.`,
    },
};

const PurchaseNotice = ({ outcome }: { outcome: PurchaseOutcome }): ReactNode => {
    const notice: Notice =
        outcome.status === 'credited'
            ? { tone: 'success', icon: CircleCheck, text: formatAddedCredits(outcome.credits) }
            : NOTICES[outcome.status];

    return (
        <LiveRegion announcement={notice.text}>
            <InlineNotice {...notice} />
        </LiveRegion>
    );
};

export default PurchaseNotice;
