import { buildRoomData } from '@/tests/support/fixtures/captures';

import { createOrderSheet } from './createOrderSheet';
import { DEFAULT_DESIGN } from './designEdits';
import { placeSofa, suggestPlacement } from './fit/placeSofa';

const renderSheet = (fields = {}) =>
    createOrderSheet({
        name: 'Reading sofa',
        subtitle: 'Loft',
        design: DEFAULT_DESIGN,
        placedSofa: null,
        unitSystem: 'metric',
        ...fields,
    }).body.source;

test('dimensions the width and the depth of each end', () => {
    const labels = [...renderSheet().matchAll(/>([^<]+)<\/text>/g)].map(([, label]) => label);

    expect(labels).toEqual(['318 cm', '168 cm', '102 cm']);
});

test('lists each part with its size and quantity', () => {
    expect(renderSheet()).toMatch(/Piano Seat 90.*?90 × 102 × 78 cm<\/td><td class="number"><b>2<\/b>/);
});

test("uses the account's units", () => {
    expect(renderSheet({ unitSystem: 'imperial' })).toContain('125¼″ × 66¼″');
});

test('keeps markup in the name as text', () => {
    expect(renderSheet({ name: '<script>' })).toContain('&lt;script&gt;');
});

test('adds the plan and the door caveat for a placed sofa', () => {
    const scan = { id: 'scan', name: 'Living room', roomData: buildRoomData() };
    const placedSofa = placeSofa(DEFAULT_DESIGN, scan, suggestPlacement(DEFAULT_DESIGN, scan));

    expect(renderSheet({ placedSofa })).toMatch(/Fits Living room, 111 cm clear each side.*Stairs.*not checked/s);
});
