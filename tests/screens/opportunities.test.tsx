import { screen, waitFor } from '@testing-library/react-native';

import { saveRecords } from '@/dev/seed/seedContext';
import { listRecords } from '@/functions/src/database/readRecords';

import { appBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { buildOpportunity, createClient, createOpportunity } from '../support/fixtures/clients';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';

const openBoard = async (user) => renderApp(await createTestDevice({ deviceClass: 'tablet', user }), '/clients');

const expectRecords = ({ workspaceId }, collectionName, expected) =>
    waitFor(async () => expect(await listRecords(appBackend, collectionName, { workspaceId })).toMatchObject(expected));

test('shows an ambiguous value back before saving it', async () => {
    const user = await createAdmin(appBackend);
    await openBoard(user);
    await press('New opportunity');
    await typeInto('Title', 'Guest wing');
    await typeInto('Value in EUR', '12.500');

    await press('Create');
    await screen.findByText('Save as €12,500?');
    await press('Save');

    await expectRecords(user, 'opportunities', [{ title: 'Guest wing', valueMinorUnits: 1_250_000 }]);
});

test('totals a stage that is longer than one page', async () => {
    const user = await createAdmin(appBackend);
    const values = [...Array(30).fill(10_001), null];
    await saveRecords(
        appBackend,
        'opportunities',
        values.map((valueMinorUnits) => buildOpportunity(user, { valueMinorUnits })),
    );

    await openBoard(user);

    expect(await screen.findByText('€3,000.30')).toBeOnTheScreen();
    expect(screen.getByText('31')).toBeOnTheScreen();
});

test('starts a project for the client of a won opportunity', async () => {
    const user = await createAdmin(appBackend);
    const client = await createClient(user);
    await createOpportunity(user, { title: 'Guest wing', stage: 'won', clientId: client.id });
    await openBoard(user);

    await press('Guest wing');
    await press('Start project');
    await press('Create');

    await expectRecords(user, 'projects', [{ name: 'Guest wing', clientId: client.id }]);
    expect(await screen.findByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
});

test("a teammate's card names its owner and offers no change", async () => {
    const admin = await createAdmin(appBackend);
    await createOpportunity(await createTeammate(admin, { name: 'Tomás Vidal' }), { title: 'Guest wing' });
    await openBoard(admin);
    await screen.findByText('Tomás Vidal');

    await press('Guest wing');

    expect(await screen.findByText('Read-only. Owned by Tomás Vidal.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Move|Delete/ })).toBeNull();
});
