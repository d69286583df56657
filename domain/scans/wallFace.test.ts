import fc from 'fast-check';

import { buildCapture, buildRoomData } from '@/tests/support/fixtures/captures';

import { getNetWallArea, getWallRegions } from './wallFace';

const wall = { lengthM: 4, heightM: 2.5, profile: [] };
const door = { offsetM: 1, sillM: 0, widthM: 1, heightM: 2 };

test('subtracts an opening from the wall area', () => {
    expect(getNetWallArea(wall, [door])).toBeCloseTo(8);
});

test('subtracts the overlap of two openings once', () => {
    expect(getNetWallArea(wall, [door, { ...door, offsetM: 1.5 }])).toBeCloseTo(7);
});

test('subtracts only the part of an opening that is inside the wall', () => {
    expect(getNetWallArea(wall, [{ ...door, offsetM: 3.5 }])).toBeCloseTo(9);
});

test('measures a wall under a sloped ceiling by its outline', () => {
    const capture = buildCapture();
    capture.walls[1].polygonCorners = [
        [-1.7, -1.35, 0],
        [1.7, -1.35, 0],
        [1.7, 0.35, 0],
        [-1.7, 1.35, 0],
    ];

    expect(getNetWallArea(buildRoomData(capture).walls[1], [])).toBeCloseTo(3.4 * 2.2);
});

test('a cut below the head of a door splits the wall in two', () => {
    expect(getWallRegions(wall, [door], 0.3)).toHaveLength(2);
});

test('the net area of a sloped wall is between zero and its gross area, whatever the openings', () => {
    const createLengths = (min, max) => fc.double({ min, max, noNaN: true });
    const openings = fc.record({
        offsetM: createLengths(-1, 5),
        sillM: createLengths(-0.1, 3),
        widthM: createLengths(0, 5),
        heightM: createLengths(0, 3),
    });
    const profile = [
        { x: 0, y: 0 },
        { x: 4, y: 0 },
        { x: 4, y: 1.3 },
        { x: 0, y: 2.5 },
    ];

    fc.assert(
        fc.property(fc.array(openings, { maxLength: 6 }), (wallOpenings) => {
            const areaM2 = getNetWallArea({ ...wall, profile }, wallOpenings);
            return areaM2 >= 0 && areaM2 <= 7.6 + 1e-9;
        }),
    );
});
