import type { ReactNode } from 'react';

import InlineNotice from '@/components/primitives/InlineNotice';
import type { Redemption } from '@/domain/operations/billingOperations';
import { countNewCredits } from '@/util/credits';

import PurchaseNotice from './PurchaseNotice';

const RestoreNotice = ({ redemptions }: { redemptions: Redemption[] }): ReactNode => {
    const credits = countNewCredits(redemptions);
    if (credits > 0) return <PurchaseNotice outcome={{ status: 'credited', credits, isNew: true }} />;

    const uncredited = redemptions.find(({ status }) => status !== 'credited');
    return uncredited ? (
        <PurchaseNotice outcome={uncredited} />
    ) : (
        <InlineNotice text="Your purchases are up to date." />
    );
};

export default RestoreNotice;
