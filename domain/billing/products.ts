export type CreditProduct = { productId: string; credits: number } & (
    | { kind: 'pack' }
    /** `credits` are granted for each paid period. */
    | { kind: 'subscription'; name: string }
);

/** What each store product grants. The ids are the same in both stores; prices and periods come from the store. */
export const CREDIT_PRODUCTS: CreditProduct[] = [
    { productId: 'credits_20', kind: 'pack', credits: 20 },
    { productId: 'credits_60', kind: 'pack', credits: 60 },
    { productId: 'credits_150', kind: 'pack', credits: 150 },
    { productId: 'practice_plan', kind: 'subscription', name: 'Practice plan', credits: 100 },
];

export const findCreditProduct = (productId: string): CreditProduct | undefined =>
    CREDIT_PRODUCTS.find((product) => product.productId === productId);

export const isSubscriptionProduct = (productId: string): boolean =>
    findCreditProduct(productId)?.kind === 'subscription';
