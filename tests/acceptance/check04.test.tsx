import { screen } from '@testing-library/react-native';

import { DISCLOSURES } from '@/domain/jobs/disclosures';

import { getBalance, listJobs } from '../support/fixtures/jobs';
import { createStudioUser } from '../support/fixtures/studio';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';

test('check 4: without consent, Generate shows the consent sheet, and Decline leaves no job and the balance', async () => {
    const user = await createStudioUser({ creditBalance: 3, useTypes: [] });
    renderApp(await createTestDevice({ deviceClass: 'tablet', user }), `/studio/${user.photo.id}`);
    await typeInto('What should change?', 'A linen sofa');

    await press('Generate · 1 credit');
    expect(await screen.findByText(DISCLOSURES.image_generation.dataSent)).toBeOnTheScreen();
    expect(screen.getByText(DISCLOSURES.image_generation.purpose)).toBeOnTheScreen();
    expect(await screen.findByText(user.backend.aiProcessor.name)).toBeOnTheScreen();
    await press('Decline');

    await screen.findByRole('button', { name: 'Generate · 1 credit', disabled: false });
    expect(await listJobs(user)).toEqual([]);
    expect(await getBalance(user)).toBe(3);
});
