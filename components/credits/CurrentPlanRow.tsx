import type { ReactNode } from 'react';

import ActionButton from '@/components/primitives/ActionButton';
import ListRow from '@/components/primitives/ListRow';
import { useServices } from '@/context/services';
import { findCreditProduct } from '@/domain/billing/products';
import type { Store, Subscription } from '@/domain/records/billing';
import { STORE_NAMES } from '@/util/credits';
import { formatFullDate } from '@/util/dates';
import { openLink } from '@/util/openLink';
import { joinDetails } from '@/util/text';

const MANAGE_URLS: Record<Store, string> = {
    apple: 'https://apps.apple.com/account/subscriptions',
    google: 'https://play.google.com/store/account/subscriptions',
};

const CurrentPlanRow = ({ subscription }: { subscription: Subscription | null }): ReactNode => {
    const { billing } = useServices();
    if (subscription === null) return <ListRow label="Current plan" value="Pay as you go" />;

    const { productId, store, willRenew, expiresAt } = subscription;
    const product = findCreditProduct(productId);
    // An app must not link to the other platform's store.
    const canManage = billing === null || billing.store === store;
    return (
        <ListRow
            label={product?.kind === 'subscription' ? product.name : 'Subscription'}
            description={joinDetails(
                `${willRenew ? 'Renews' : 'Ends'} ${formatFullDate(expiresAt)}`,
                canManage ? STORE_NAMES[store] : 'Manage it on the device where you subscribed',
            )}
            trailing={
                canManage && (
                    <ActionButton label="Manage" variant="secondary" onPress={() => openLink(MANAGE_URLS[store])} />
                )
            }
        />
    );
};

export default CurrentPlanRow;
