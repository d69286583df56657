import { z } from 'zod';

const FAKE_RECEIPT_PREFIX = 'fake-receipt:';

const fakePurchaseSchema = z.object({
    transactionId: z.string(),
    productId: z.string(),
    accountToken: z.string(),
    purchasedAt: z.number(),
});

export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

export const encodeFakeReceipt = (purchase: FakePurchase): string => FAKE_RECEIPT_PREFIX + JSON.stringify(purchase);

export const decodeFakeReceipt = (receipt: string): FakePurchase | null =>
    receipt.startsWith(FAKE_RECEIPT_PREFIX)
        ? fakePurchaseSchema.parse(JSON.parse(receipt.slice(FAKE_RECEIPT_PREFIX.length)))
        : null;
