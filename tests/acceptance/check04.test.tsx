import { screen } from '@testing-library/react-native';

import { DISCLOSURES } from '@/domain/jobs/disclosures';
import { getRecord } from '@/functions/src/database/readRecords';

import { createStudioUser, listOwnJobs } from '../support/fixtures/studio';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';

test('check 4: without consent, Generate shows the consent sheet, and Decline leaves no job and the balance', async () => {
    const user = await createStudioUser({ creditBalance: 3, hasConsent: false });
    renderApp(await createTestDevice({ deviceClass: 'tablet', user }), `/studio/${user.photo.id}`);
    await typeInto('What should change?', 'A linen sofa');

    await press('Generate · 1 credit');
    expect(await screen.findByText(DISCLOSURES.image_generation.dataSent)).toBeOnTheScreen();
    expect(screen.getByText(DISCLOSURES.image_generation.purpose)).toBeOnTheScreen();
    expect(await screen.findByText(user.backend.aiProcessor.name)).toBeOnTheScreen();
    await press('Decline');

    await screen.findByRole('button', { name: 'Generate · 1 credit', disabled: false });
    expect(await listOwnJobs(user)).toEqual([]);
    expect(await getRecord(user.backend, 'creditBalances', user.userId)).toMatchObject({ balance: 3 });
});
