import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { appBackend } from '../support/backends';
import { createJobOwner, getLedgerDeltas } from '../support/fixtures/jobs';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';

test('check 5: with a balance of 3, a failed image job shows a charge and a refund, and the balance is 3', async () => {
    const { owner, photo } = await createJobOwner(appBackend, { creditBalance: 3 });
    renderApp(await createTestDevice({ deviceClass: 'tablet', user: owner }), `/studio/${photo.id}`);

    await typeInto('What should change?', 'This request will fail');
    await press('Generate · 1 credit');
    await screen.findByText(/declined this request.*1 credit refunded/);
    act(() => router.push('/account/credits'));

    expect(await screen.findByText('−1')).toBeOnTheScreen();
    expect(screen.getByText('+1')).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: '3 credits' })).toBeOnTheScreen();
    expect(await getLedgerDeltas(owner)).toEqual([3, -1, 1]);
});
