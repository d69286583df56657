import type { ReactNode } from 'react';

import InlineNotice from '@/components/primitives/InlineNotice';
import LiveRegion from '@/components/primitives/LiveRegion';
import type { Redemption } from '@/domain/operations/billingOperations';
import { countNewCredits } from '@/util/credits';

import PurchaseNotice from './PurchaseNotice';

const UP_TO_DATE_TEXT = 'Your purchases are up to date.';

const RestoreNotice = ({ redemptions }: { redemptions: Redemption[] }): ReactNode => {
    const credits = countNewCredits(redemptions);
    if (credits > 0) return <PurchaseNotice outcome={{ status: 'credited', credits, isNew: true }} />;

    const uncredited = redemptions.find(({ status }) => status !== 'credited');
    return uncredited ? (
        <PurchaseNotice outcome={uncredited} />
    ) : (
        <LiveRegion announcement={UP_TO_DATE_TEXT}>
            <InlineNotice text={UP_TO_DATE_TEXT} />
        </LiveRegion>
    );
};

export default RestoreNotice;
