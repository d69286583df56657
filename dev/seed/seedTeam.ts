import { addLedgerEntry } from '@/functions/src/credits/ledger';
import { runTransaction } from '@/functions/src/database/writeRecords';

import { SEED_ACCOUNTS, SEED_PASSWORD, SEED_WORKSPACE_ID, type SeedAccount } from './accounts';
import { getSeedMembership, getTimeDaysAgo, saveRecords, type SeedContext } from './seedContext';

const seedAccount = async (context: SeedContext, account: SeedAccount): Promise<void> => {
    const { userId, name, email, creditBalance } = account;
    await context.auth.createUser({ uid: userId, email, displayName: name, password: SEED_PASSWORD });
    await saveRecords(context, 'users', [
        {
            id: userId,
            email,
            name,
            unitSystem: 'metric',
            lastWorkspaceId: SEED_WORKSPACE_ID,
            createdAt: getTimeDaysAgo(90),
        },
    ]);
    await saveRecords(context, 'memberships', [getSeedMembership(account)]);
    await saveRecords(context, 'creditBalances', [{ id: userId, balance: 0 }]);
    if (creditBalance === 0) return;

    await runTransaction(context.firestore, async (scope) =>
        addLedgerEntry(scope, { id: `seed_${userId}`, userId, delta: creditBalance, reason: 'purchase', jobId: null }),
    );
};

export const seedTeam = async (context: SeedContext): Promise<void> => {
    await saveRecords(context, 'workspaces', [
        {
            id: SEED_WORKSPACE_ID,
            ownerId: SEED_ACCOUNTS.admin.userId,
            name: 'Studio Norte',
            currency: 'EUR',
            createdAt: getTimeDaysAgo(90),
        },
    ]);
    await Promise.all(Object.values(SEED_ACCOUNTS).map((account) => seedAccount(context, account)));
};
