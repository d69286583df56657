import Papa from 'papaparse';

import { buildRoomData } from '@/tests/support/fixtures/captures';

import { createScanCsv } from './createScanCsv';

const readRows = (fields = {}) => {
    const scan = { name: 'Living room', subtitle: '', roomData: buildRoomData(), unitSystem: 'metric', ...fields };
    return Papa.parse(createScanCsv(scan), { header: true }).data;
};

const findRow = (rows, item) => rows.find((row) => row.Item === item);

test('lists a wall with its length, height and area less openings', () => {
    expect(findRow(readRows(), 'Wall 1')).toMatchObject({
        'Length (m)': '5.4',
        'Height (m)': '2.7',
        'Area (m²)': '10.52',
    });
});

test('lists an opening with its sill and its wall', () => {
    expect(findRow(readRows(), 'Window 3')).toMatchObject({
        'Length (m)': '1.6',
        'Sill (m)': '0.85',
        Note: 'In wall 6',
    });
});

test('uses inches and square feet for an imperial account', () => {
    const row = findRow(readRows({ unitSystem: 'imperial' }), 'Wall 4');

    expect(row).toMatchObject({ 'Length (in)': '78.74', 'Area (ft²)': '58.125' });
});

test('labels an estimated floor area', () => {
    const rows = readRows({ roomData: { ...buildRoomData(), isFloorAreaEstimated: true } });

    expect(findRow(rows, 'Floor area').Note).toBe('Estimate');
});

test.each(['=SUM(A1:A9)', '+1', '-1', '@name', '=1\n+2'])('the name %j cannot run as a formula', (name) => {
    expect(readRows({ name })[0].Scan).toBe(`'${name}`);
});

test('keeps commas, quotes and emoji in a name', () => {
    expect(readRows({ name: 'Salón, "east" 🛋' })[0].Scan).toBe('Salón, "east" 🛋');
});
