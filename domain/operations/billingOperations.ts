import { z } from 'zod';

import { MAX_RECEIPT_LENGTH } from '../billing/limits';
import { storeSchema } from '../records/billing';
import type { OperationDefinitions } from './definition';

const redemptionSchema = z.discriminatedUnion('status', [
    /** `isNew` is false when an earlier redemption or a store notification made the grant. */
    z.object({ status: z.literal('credited'), credits: z.int(), isNew: z.boolean() }),
    z.object({ status: z.enum(['pending', 'refunded', 'other_account', 'sandbox_limit']) }),
]);

export type Redemption = z.infer<typeof redemptionSchema>;

export const BILLING_OPERATIONS = {
    getAccountToken: { permission: null, input: z.object({}), output: z.object({ accountToken: z.uuid() }) },
    /** `receipt` is Apple's signed transaction or Google's purchase token. */
    redeemPurchase: {
        permission: null,
        input: z.object({
            store: storeSchema,
            productId: z.string().max(150),
            receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
        }),
        output: redemptionSchema,
    },
} satisfies OperationDefinitions;
