import { screen } from '@testing-library/react-native';

import { appBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { createFilledMoodboard } from '../support/fixtures/moodboards';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp } from '../support/native/renderApp';

const EDIT_CONTROL_NAME = /^(New|Add|Edit|Upload|Remove|Delete|Rename|Undo|Board actions)/;

const expectNoEditControls = () => {
    expect(screen.queryAllByRole('button', { name: EDIT_CONTROL_NAME })).toEqual([]);
    expect(screen.queryAllByDisplayValue(/.*/)).toEqual([]);
};

test('check 10: a moodboard on a tablet shows its items and presentation, and no edit controls', async () => {
    const owner = await createAdmin(appBackend);
    await createFilledMoodboard(owner);
    renderApp(await createTestDevice({ deviceClass: 'tablet', user: owner }), '/moodboards');
    await screen.findByText('14 items · 6 slides');
    expectNoEditControls();

    await press('Warm minimal');
    for (const itemName of ['At dusk', 'Travertine', 'Rust', 'Brevik lounge chair']) {
        expect(await screen.findByRole('button', { name: itemName })).toBeOnTheScreen();
    }
    expect(screen.getByText('#A8552F')).toBeOnTheScreen();
    expectNoEditControls();

    await press('Present');
    expect(await screen.findByText('1 / 6')).toBeOnTheScreen();
    await press('Next slide');
    expect(await screen.findByText('2 / 6')).toBeOnTheScreen();
    expectNoEditControls();
});
