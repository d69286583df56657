import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBilling } from '@/dev/billing/createFakeBilling';
import { createFakeStoreClient } from '@/dev/billing/createFakeStoreClient';
import { saveRecords } from '@/dev/seed/seedContext';
import { createStoreBilling } from '@/services/billing/createStoreBilling';

import { appBackend } from '../support/backends';
import { createBuyer } from '../support/fixtures/billing';
import { getBalance } from '../support/fixtures/jobs';
import { createPhoto, createProject } from '../support/fixtures/projects';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';

const PACK_BUTTON = 'Buy 20 credits for $9.99';

let buyer;
let device;
let storeClient;

const openCredits = (overrides = {}) => renderApp({ ...device, ...overrides }, '/account/credits');

beforeEach(async () => {
    buyer = await createBuyer(appBackend);
    device = await createTestDevice({ deviceClass: 'tablet', user: buyer });
    storeClient = createFakeStoreClient(device.deviceStorage, 'purchased');
});

test.each([
    ['canceled', /Purchase canceled/],
    ['failed', /didn't go through/],
    ['pending', /waiting for approval/],
])('a %s purchase says so and changes nothing', async (outcome, expectedText) => {
    openCredits({ billing: createFakeBilling(device, outcome) });

    await press(PACK_BUTTON);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(await getBalance(buyer)).toBe(0);
});

test('offline, nothing can be bought or restored', async () => {
    openCredits();
    await screen.findByRole('button', { name: PACK_BUTTON, disabled: false });

    device.connectivity.setConnected(false);

    expect(await screen.findByRole('button', { name: PACK_BUTTON, disabled: true })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
    expect(screen.getAllByText('Needs internet')).not.toHaveLength(0);
});

test('subscribing replaces the offer with the current plan', async () => {
    openCredits();

    await press('Subscribe');

    expect(await screen.findByText(/^Renews \d+ \w+ \d{4} · App Store$/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('an unfinished purchase is redeemed and finished at the next start', async () => {
    await storeClient.purchase('credits_60', false, buyer.accountToken);

    renderApp(device);

    expect(await screen.findByText('60 credits added')).toBeOnTheScreen();
    expect(await storeClient.getUnfinishedPurchases()).toEqual([]);
});

test('an unfinished purchase goes to its buyer when someone else signs in on the device', async () => {
    const earlierBuyer = await createBuyer(appBackend);
    await storeClient.purchase('credits_60', false, earlierBuyer.accountToken);

    renderApp(device);

    await waitFor(async () => expect(await getBalance(earlierBuyer)).toBe(60));
    expect(await getBalance(buyer)).toBe(0);
});

test('a purchase stays unfinished while the server cannot confirm it', async () => {
    const signOutDuringPayment = async (...purchase) => {
        await device.firebase.auth.signOut();
        return storeClient.purchase(...purchase);
    };
    const billing = createStoreBilling(device, { ...storeClient, purchase: signOutDuringPayment });

    expect(await billing.purchase('credits_20')).toEqual({ status: 'unconfirmed' });
    expect(await storeClient.getUnfinishedPurchases()).toHaveLength(1);
});

test('Restore purchases redeems a subscription that the server never heard of', async () => {
    const { purchase } = await storeClient.purchase('practice_plan', true, buyer.accountToken);
    await storeClient.finishPurchase(purchase.transactionId);
    openCredits();

    await press('Restore purchases');

    expect(await screen.findByRole('heading', { name: '100 credits' })).toBeOnTheScreen();
});

test('does not sell a plan that the store account has under another Lintel account', async () => {
    await storeClient.purchase('practice_plan', true, (await createBuyer(appBackend)).accountToken);

    await expect(device.billing.purchase('practice_plan')).rejects.toMatchObject({ code: 'already_subscribed' });
});

test('without a store, the screen points to the app', async () => {
    openCredits({ billing: null });

    expect(await screen.findByText(/Lintel app on your phone or tablet/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore purchases' })).toBeNull();
});

test('buying from "Not enough credits" returns to the untouched Studio draft', async () => {
    const photo = await createPhoto(buyer, await createProject(buyer));
    renderApp(device, `/studio/${photo.id}`);
    await typeInto('What should change?', 'Oak floor');
    await press(/^Generate/);
    await press('Get credits');

    await press(PACK_BUTTON);
    await screen.findByText('20 credits added');
    await press('Back');

    expect(await screen.findByLabelText('What should change?')).toHaveDisplayValue('Oak floor');
});

test('the history loads older entries at the end of the list', async () => {
    const entries = Array.from({ length: 25 }, (_, index) => ({
        id: `${buyer.userId}_${index}`,
        userId: buyer.userId,
        delta: index + 1,
        reason: 'purchase',
        jobId: null,
        createdAt: Date.now() - index * 1000,
    }));
    await saveRecords(appBackend, 'creditLedger', entries);
    openCredits();
    await screen.findByText('+1');

    fireEvent(screen.getByText('+1'), 'endReached');

    await waitFor(() => expect(screen.UNSAFE_getAllByType(FlashList).at(-1).props.data).toHaveLength(25));
});
