import { screen } from '@testing-library/react-native';

import { listJobs } from '../support/fixtures/jobs';
import { createStudioUser } from '../support/fixtures/studio';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';

test('check 3: with a balance of 0, Generate shows "Not enough credits" and creates no job', async () => {
    const user = await createStudioUser({ creditBalance: 0 });
    renderApp(await createTestDevice({ deviceClass: 'tablet', user }), `/studio/${user.photo.id}`);
    await typeInto('What should change?', 'A linen sofa');

    await press('Generate · 1 credit');

    expect(await screen.findByText('Not enough credits')).toBeOnTheScreen();
    expect(await listJobs(user)).toEqual([]);
});
