import { screen, waitFor } from '@testing-library/react-native';

import { seedCatalog } from '@/dev/seed/seedCatalog';

import { appBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';

const findCatalogPath = ({ deviceStorage }) =>
    [...deviceStorage.files.keys()].find((path) => path.includes('catalogItems'));

const openCatalog = async () => {
    const phone = await createTestDevice({ deviceClass: 'phone', user: await createAdmin(appBackend) });
    renderApp(phone, '/catalog');
    await waitFor(() => expect(findCatalogPath(phone)).toBeDefined());
    return phone;
};

beforeAll(() => seedCatalog(appBackend));

test('finds a product by its finish and shows its dimensions, offline', async () => {
    const phone = await openCatalog();
    screen.unmount();
    phone.connectivity.setConnected(false);
    renderApp(phone, '/catalog');

    await typeInto('Search products or finishes', 'moss sofa');
    await press('Oumé curved sofa');

    expect(await screen.findByText('281 cm')).toBeOnTheScreen();
});

test('fetches the catalog again when its file is corrupt', async () => {
    const phone = await openCatalog();
    screen.unmount();
    await phone.deviceStorage.writeText(findCatalogPath(phone), '{"formatVersion":1,"cont');
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    renderApp(phone, '/catalog');

    await typeInto('Search products or finishes', 'tazmi');

    expect(await screen.findByText('Tazmi wool rug')).toBeOnTheScreen();
});
