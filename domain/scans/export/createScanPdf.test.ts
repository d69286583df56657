import { createRowOfRooms } from '@/dev/scans/layouts';
import { buildCapture, buildRoomData, buildTwoStoryCapture } from '@/tests/support/fixtures/captures';

import { createScanPdf } from './createScanPdf';

const MILLIMETERS_PER_POINT = 25.4 / 72;

const renderBody = (fields = {}) =>
    createScanPdf({ name: 'Living room', subtitle: 'Loft', roomData: buildRoomData(), unitSystem: 'metric', ...fields })
        .body.source;

test('draws the plan at the scale that the sheet states', () => {
    const body = renderBody();

    const topRightX = Number(/<polygon points="0,0 ([\d.]+),0/.exec(body)[1]);
    expect(body).toContain('Scale 1:50');
    expect(topRightX * MILLIMETERS_PER_POINT).toBeCloseTo(5400 / 50);
});

test("uses an architect's scale for an imperial account", () => {
    expect(renderBody({ unitSystem: 'imperial' })).toContain('Scale 1:48');
});

test('gives each story its own sheet', () => {
    expect(renderBody({ roomData: buildRoomData(buildTwoStoryCapture()) }).match(/<svg/g)).toHaveLength(2);
});

test('continues a long table on further pages, with every wall', () => {
    const body = renderBody({ roomData: buildRoomData(buildCapture(createRowOfRooms(20))) });

    expect(body.match(/<h2>Measurements/g)).toHaveLength(2);
    expect(body.match(/>Wall \d+</g)).toHaveLength(23);
});

test('markup in a name stays text', () => {
    const body = renderBody({ name: '<img src=x>', subtitle: '<script>' });

    expect(body).toContain('&lt;img src=x&gt;');
    expect(body).not.toMatch(/<img|<script/);
});
