import { runInNewContext } from 'node:vm';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRecord, listRecords } from '@/functions/src/database/readRecords';
import { planColors } from '@/theme/scanColors';

import { appBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { createScan } from '../support/fixtures/scans';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';

const openScan = async ({ deviceClass, createViewer = (owner) => owner }) => {
    const owner = await createAdmin(appBackend);
    const scan = await createScan(owner);
    const device = await createTestDevice({ deviceClass, user: await createViewer(owner) });
    renderApp(device, `/scans/${scan.id}`);
    await screen.findByRole('button', { name: 'Wall 1, 5.40 m' });
    return { scan, device };
};

test('selecting a wall in the list shows its height and its dimension in the plan', async () => {
    await openScan({ deviceClass: 'phone' });
    fireEvent(screen.getByLabelText('Floor plan'), 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } });

    await press('Wall 5, 3.20 m');

    expect(await screen.findByRole('button', { name: 'Wall 5, 3.20 m', expanded: true })).toHaveTextContent(
        /Height2.70 m/,
    );
    expect(screen.UNSAFE_getByProps({ children: '3.20 m', fill: planColors.selectedDimension })).toBeDefined();
});

test('exports a CSV without a connection', async () => {
    const { device } = await openScan({ deviceClass: 'phone' });
    device.connectivity.setConnected(false);

    await press('Export');
    await press('CSV table');

    await waitFor(() =>
        expect(device.fileExporter.shareText).toHaveBeenCalledWith({
            fileName: 'Living room.csv',
            contentType: 'text/csv',
            text: expect.stringContaining('Wall 1,5.4,2.7'),
        }),
    );
});

test('a wall tapped in the 3D web view is selected in the list', async () => {
    const { scan } = await openScan({ deviceClass: 'phone' });
    await press('3D', 'radio');
    const call = { uid: '1', actionId: 'onSelectWall', args: [scan.roomData.walls[1].id] };

    fireEvent(await screen.findByTestId('web-view'), 'message', {
        nativeEvent: { data: JSON.stringify({ type: '$$native_action', data: call }) },
    });

    expect(await screen.findByRole('button', { name: 'Wall 2, 3.40 m', expanded: true })).toBeOnTheScreen();
});

test('the plan survives the template literal that the web view puts its props in', async () => {
    const { scan } = await openScan({ deviceClass: 'phone' });
    await press('3D', 'radio');
    const { injectedJavaScriptObject } = (await screen.findByTestId('web-view')).props;

    const { initialProps } = JSON.parse(runInNewContext(`\`${JSON.stringify(injectedJavaScriptObject)}\``));

    expect(JSON.parse(decodeURIComponent(initialProps.props.encodedPlan)).walls).toHaveLength(
        scan.roomData.walls.length,
    );
});

test('the measurements stay when the 3D view cannot load', async () => {
    await openScan({ deviceClass: 'phone' });
    await press('3D', 'radio');

    fireEvent(await screen.findByTestId('web-view'), 'error');

    expect(await screen.findByText("3D isn't available")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Wall 1, 5.40 m' })).toBeOnTheScreen();
});

test.each([
    ['its author on a phone', { deviceClass: 'phone' }],
    ['a teammate on a tablet', { deviceClass: 'tablet', createViewer: createTeammate }],
])('%s cannot rename or delete a scan', async (_description, options) => {
    await openScan(options);

    expect(screen.queryByRole('button', { name: 'Scan options' })).toBeNull();
});

test('the author renames a scan on a tablet', async () => {
    const { scan } = await openScan({ deviceClass: 'tablet' });

    await press('Scan options');
    await press('Rename');
    await typeInto('Scan name', 'Salon');
    await press('Save');

    expect(await screen.findByRole('heading', { name: 'Salon' })).toBeOnTheScreen();
    expect((await getRecord(appBackend, 'scans', scan.id)).name).toBe('Salon');
});

test('the author deletes a scan after confirming', async () => {
    const { scan } = await openScan({ deviceClass: 'tablet' });

    await press('Scan options');
    await press('Delete');
    await press('Delete scan');

    expect(await screen.findByText('Scan deleted')).toBeOnTheScreen();
    expect(await listRecords(appBackend, 'scans', { projectId: scan.projectId })).toEqual([]);
});
