import type { ReactNode } from 'react';

import ActionButton from '@/components/primitives/ActionButton';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import InlineNotice from '@/components/primitives/InlineNotice';
import type { Redemption } from '@/domain/operations/billingOperations';
import { useRestorePurchases } from '@/hooks/mutations/useRestorePurchases';
import type { Billing } from '@/services/billing/types';
import { countNewCredits } from '@/util/credits';

import PurchaseNotice from './PurchaseNotice';

const renderResult = (redemptions: Redemption[]): ReactNode => {
    const credits = countNewCredits(redemptions);
    if (credits > 0) return <PurchaseNotice outcome={{ status: 'credited', credits, isNew: true }} />;

    const uncredited = redemptions.find(({ status }) => status !== 'credited');
    return uncredited ? (
        <PurchaseNotice outcome={uncredited} />
    ) : (
        <InlineNotice text="Your purchases are up to date." />
    );
};

const RestorePurchases = ({ billing, isDisabled }: { billing: Billing; isDisabled: boolean }): ReactNode => {
    const restore = useRestorePurchases(billing);
    return (
        <>
            {restore.data && renderResult(restore.data)}
            <ErrorNotice error={restore.error} />
            <ActionButton
                label="Restore purchases"
                variant="link"
                isBusy={restore.isPending}
                isDisabled={isDisabled}
                onPress={restore.mutate}
            />
        </>
    );
};

export default RestorePurchases;
