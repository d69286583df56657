import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { appBackend } from '../support/backends';
import { createJobOwner, getJob, getLedgerDeltas, queueImageJob } from '../support/fixtures/jobs';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp } from '../support/native/renderApp';

test('check 9: withdrawing image consent under Privacy and AI cancels the queued job and refunds its credit', async () => {
    const { owner, photo } = await createJobOwner(appBackend, { creditBalance: 3 });
    const jobId = await queueImageJob(owner, photo);
    renderApp(await createTestDevice({ deviceClass: 'tablet', user: owner }), '/account');

    await press('Privacy and AI');
    await screen.findByText(/^Allowed since/);
    fireEvent(screen.getByLabelText('Image generation'), 'valueChange', false);
    await press('Withdraw');

    expect(await screen.findByText(/^Withdrawn on/)).toBeOnTheScreen();
    await waitFor(async () => expect((await getJob(owner, jobId)).status).toBe('canceled'));
    expect(await getLedgerDeltas(owner)).toEqual([3, -1, 1]);
});
