import { randomUUID } from 'node:crypto';

import { getTimeHoursAgo, saveRecords } from '@/dev/seed/seedContext';

import { appBackend } from '../../support/backends';
import { clickButton } from '../../support/browser/devices';
import { createBuyer } from '../../support/fixtures/billing';
import { DEVICES } from '../scene';

const PACK_BUTTON = 'Buy 60 credits for $24.99';
const REFUNDED_HISTORY = [
    ['store_refund', -20],
    ['refund', 5, 'video'],
    ['job_charge', -5, 'video'],
    ['job_charge', -1, 'image'],
    ['job_charge', -1, 'image'],
    ['purchase', 20],
];

const createUser = () => createBuyer(appBackend);

const createRefundedUser = async () => {
    const user = await createUser();
    const entries = REFUNDED_HISTORY.map(([reason, delta, jobType], index) => ({
        id: randomUUID(),
        userId: user.userId,
        reason,
        delta,
        jobId: null,
        ...(jobType && { jobType }),
        createdAt: getTimeHoursAgo(index * 11),
    }));
    await saveRecords(appBackend, 'creditLedger', entries);
    await saveRecords(appBackend, 'creditBalances', [{ id: user.userId, balance: -2 }]);
    return user;
};

export const scenes = [
    {
        name: 'credits',
        sizes: DEVICES,
        createUser,
        run: async ({ page, capture, goTo }) => {
            await goTo('/account/credits');
            await page.getByText('No history yet').waitFor();
            await capture('empty');
            await clickButton(page, PACK_BUTTON);
            await page.getByText('60 credits added').waitFor();
            await capture('purchased');
            await clickButton(page, 'Subscribe');
            await page.getByRole('button', { name: 'Manage' }).waitFor();
            await capture('subscribed');
            await clickButton(page, 'Restore purchases');
            await page.getByText('Your purchases are up to date.').waitFor();
            await capture('restored');
            await page.context().setOffline(true);
            await capture('offline');
        },
    },
    {
        name: 'credits-outcome',
        sizes: DEVICES,
        createUser,
        run: async ({ page, capture, goTo }) => {
            for (const outcome of ['canceled', 'failed', 'pending', 'interrupted']) {
                await goTo(`/account/credits?purchase=${outcome}`);
                await clickButton(page, PACK_BUTTON);
                await capture(outcome);
            }
            await goTo('/account/credits?purchase=unavailable');
            await page.getByRole('button', { name: 'Retry' }).waitFor();
            await capture('unavailable');
        },
    },
    {
        name: 'credits-history',
        sizes: [...DEVICES, 'web'],
        createUser: createRefundedUser,
        run: async ({ page, capture, goTo }) => {
            await goTo('/account/credits');
            await page.getByText('Purchase refunded by the store').waitFor();
            await capture('negative-balance');
            await page.getByText('Credit pack').scrollIntoViewIfNeeded();
            await capture('entries');
        },
    },
    {
        name: 'platform-sign-in',
        sizes: DEVICES,
        createUser: () => null,
        query: 'signIn=conflict',
        run: async ({ page, capture }) => {
            await capture('buttons');
            await clickButton(page, 'Google');
            await page.getByRole('alert').waitFor();
            await capture('conflict');
        },
    },
    {
        name: 'platform-account',
        sizes: DEVICES,
        createUser: () => null,
        run: async ({ page, capture, goTo }) => {
            await clickButton(page, 'Apple');
            await page.getByRole('tab', { name: 'Projects' }).waitFor();
            await goTo('/account/delete');
            await page.getByRole('button', { name: 'Delete my account' }).waitFor();
            await capture('delete');
        },
    },
];
