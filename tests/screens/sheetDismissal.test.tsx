import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { screen, waitFor } from '@testing-library/react-native';

import { appBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';

const attemptToDismissTypedForm = async () => {
    renderApp(await createTestDevice({ deviceClass: 'tablet', user: await createAdmin(appBackend) }), '/workspaces');
    await press('Join with a code');
    await typeInto('Invitation code', 'ABCD');
    await waitFor(() => expect(screen.UNSAFE_getByType(TrueSheet).props.dismissible).toBe(false));
    void screen.UNSAFE_getByType(TrueSheet).props.onDismissAttempt();
};

test('keeps typed text when Back is followed by "Keep editing"', async () => {
    await attemptToDismissTypedForm();

    await press('Keep editing');

    await waitFor(() => expect(screen.queryByText('Discard your changes?')).toBeNull());
    expect(screen.getByDisplayValue('ABCD')).toBeOnTheScreen();
});

test('closes the form when Back is followed by "Discard"', async () => {
    await attemptToDismissTypedForm();

    await press('Discard');

    await waitFor(() => expect(screen.queryByLabelText('Invitation code')).toBeNull());
});
