import DxfParser from 'dxf-parser';

import { FOUR_ROOM_APARTMENT } from '@/dev/scans/layouts';
import { buildCapture, buildRoomData, buildTwoStoryCapture } from '@/tests/support/fixtures/captures';

import { createScanDxf } from './createScanDxf';

const roomData = buildRoomData(buildCapture(FOUR_ROOM_APARTMENT));

const readDxf = (fields = {}) =>
    new DxfParser().parseSync(
        createScanDxf({ name: 'Apartment', subtitle: '', roomData, unitSystem: 'metric', ...fields }),
    );

const listEntities = (dxf, layer) => dxf.entities.filter((entity) => entity.layer === layer);

const listLengths = (dxf, layer) =>
    listEntities(dxf, layer).map(({ vertices: [start, end] }) => Math.hypot(end.x - start.x, end.y - start.y));

test.each([
    ['metric', 4, 1000],
    ['imperial', 1, 1 / 0.0254],
])('the walls of a %s drawing read back to their lengths', (unitSystem, unitCode, unitsPerMeter) => {
    const dxf = readDxf({ unitSystem });

    expect(dxf.header.$INSUNITS).toBe(unitCode);
    expect(listLengths(dxf, 'WALLS')).toEqual(
        roomData.walls.map(({ lengthM }) => expect.closeTo(lengthM * unitsPerMeter, 1)),
    );
});

test('each type of opening is on its own layer, at its width', () => {
    const dxf = readDxf();

    expect(['DOORS', 'WINDOWS', 'OPENINGS'].map((layer) => listLengths(dxf, layer).map(Math.round))).toEqual([
        [950, 850, 750],
        [1600, 1600, 1800, 700, 1200],
        [2200],
    ]);
});

test('the plan is not mirrored, although the y axis of a DXF points up', () => {
    const [, rightWall] = listEntities(readDxf(), 'WALLS');

    expect(rightWall.vertices[1]).toMatchObject({ x: 9600, y: -7200 });
});

test('each story has its own layers', () => {
    const dxf = readDxf({ roomData: buildRoomData(buildTwoStoryCapture()) });

    expect(['WALLS FLOOR 1', 'WALLS FLOOR 2'].map((layer) => listEntities(dxf, layer).length)).toEqual([7, 6]);
});

test.each([
    ['Salón 🛋 غرفة', 'Salón 🛋 غرفة'],
    ['Hall\n0\r\nEOF', 'Hall 0 EOF'],
    ['50%%d ^J \\U+0041', '50%%%%%%d ^ J \\U+005CU+0041'],
])('the name %j stays one text', (name, expectedText) => {
    expect(listEntities(readDxf({ name }), 'TITLE').map(({ text }) => text)).toEqual([expectedText]);
});
