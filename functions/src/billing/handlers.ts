import { randomUUID } from 'node:crypto';

import type { BILLING_OPERATIONS } from '@/domain/operations/billingOperations';

import { findRecord, getRecord } from '../database/readRecords';
import { createRecord, runTransaction } from '../database/writeRecords';
import type { OperationHandler, OperationHandlers } from '../operations/types';
import { applyStoreReport } from './applyStoreReport';

const getAccountToken: OperationHandler<'getAccountToken'> = ({ firestore, userId }) =>
    runTransaction(firestore, async (scope) => {
        const account = await findRecord(scope, 'billingAccounts', userId);
        if (account !== null) return { accountToken: account.accountToken };

        // An ID token outlives its deleted account by up to an hour.
        await getRecord(scope, 'users', userId);
        const accountToken = randomUUID();
        createRecord(scope, 'billingAccounts', { id: userId, accountToken, sandboxCredits: 0 });
        return { accountToken };
    });

/** The credits go to the account that the purchase names, whoever presents it. */
const redeemPurchase: OperationHandler<'redeemPurchase'> = async (context, { store, ...purchase }) => {
    const report = await context.purchaseVerifiers[store].verifyReceipt(purchase);
    const { userId, redemption } = await applyStoreReport(context.firestore, store, report);
    return userId === null || userId === context.userId ? redemption : { status: 'other_account' };
};

export const BILLING_HANDLERS: OperationHandlers<typeof BILLING_OPERATIONS> = { getAccountToken, redeemPurchase };
