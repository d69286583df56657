import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsOffline } from '@/context/connection';
import type { Offer } from '@/domain/billing/offers';
import { DomainError } from '@/domain/errors/DomainError';
import type { Billing } from '@/services/billing/types';

/** The products on sale, with the store's current prices. */
export const useOffersQuery = (billing: Billing): UseQueryResult<Offer[]> =>
    useQuery({
        queryKey: ['offers'],
        enabled: !useIsOffline(),
        queryFn: async () => {
            const offers = await billing.listProducts();
            if (offers.length === 0) throw new DomainError('store_unavailable', 'the store lists no product');
            return offers;
        },
    });
