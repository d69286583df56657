import fc from 'fast-check';

import { encodeCapture } from '@/dev/scans/encodeCapture';
import { createRowOfRooms, FOUR_ROOM_APARTMENT, L_SHAPED_ROOM } from '@/dev/scans/layouts';
import { buildCapture, buildRoomData, buildTwoStoryCapture } from '@/tests/support/fixtures/captures';

import {
    MAX_CAPTURE_BYTES,
    MAX_FLOOR_CORNERS,
    MAX_SCAN_FLOORS,
    MAX_SCAN_OBJECTS,
    MAX_SCAN_OPENINGS,
    MAX_SCAN_ROOMS,
    MAX_SCAN_WALLS,
} from './limits';
import { measureWalls } from './measureScan';
import { parseCapture } from './parseCapture';
import { roomDataSchema } from './roomData';

const createNumbers = (min, max) => fc.double({ min, max, noNaN: true });
const poses = fc.record({
    headingRad: createNumbers(-Math.PI, Math.PI),
    x: createNumbers(-50, 50),
    y: createNumbers(-5, 5),
    z: createNumbers(-50, 50),
});
const layouts = fc.constantFrom(L_SHAPED_ROOM, FOUR_ROOM_APARTMENT, createRowOfRooms(3));

const listMeasurements = (roomData) => [
    roomData.floorAreaM2,
    Number(roomData.isFloorAreaEstimated),
    ...roomData.rooms.map(({ areaM2 }) => areaM2),
    ...measureWalls(roomData).flatMap(({ lengthM, heightM, netAreaM2 }) => [lengthM, heightM, netAreaM2]),
    ...roomData.openings.flatMap(({ widthM, heightM, offsetM, sillM }) => [widthM, heightM, offsetM, sillM]),
];

const hasNestedArray = (value) =>
    typeof value === 'object' &&
    value !== null &&
    Object.values(value).some((child) => (Array.isArray(value) && Array.isArray(child)) || hasNestedArray(child));

describe('measurements', () => {
    test('lists the walls clockwise from the top left corner', () => {
        expect(buildRoomData().walls.map(({ lengthM }) => lengthM)).toEqual([5.4, 3.4, 2.2, 2, 3.2, 5.4]);
    });

    test('takes the area from the floor polygon and not from its dimensions', () => {
        expect(buildRoomData()).toMatchObject({ floorAreaM2: 24.76, isFloorAreaEstimated: false });
    });

    test('positions an opening along its wall and above the floor', () => {
        const { walls, openings } = buildRoomData();

        expect(openings.find(({ type }) => type === 'window')).toEqual({
            type: 'window',
            wallId: walls[0].id,
            widthM: 1.4,
            heightM: 1.45,
            offsetM: 0.9,
            sillM: 0.85,
        });
    });

    test('takes the walls of a structure from its top level and the rooms from its room list', () => {
        const { walls, rooms } = buildRoomData(buildCapture(FOUR_ROOM_APARTMENT));

        expect(walls).toHaveLength(7);
        expect(rooms.map(({ areaM2 }) => areaM2)).toEqual([24.64, 18.8, 15.68, 10]);
    });

    test('moving or rotating a capture changes no measurement', () => {
        fc.assert(
            fc.property(layouts, poses, (layout, pose) => {
                const expected = listMeasurements(buildRoomData(buildCapture(layout)));
                const actual = listMeasurements(buildRoomData(buildCapture(layout, pose)));
                expect(actual).toEqual(expected.map((value) => expect.closeTo(value, 3)));
            }),
        );
    });

    test('turns a capture at any heading square to its walls, without mirroring it', () => {
        fc.assert(
            fc.property(poses, (pose) => {
                const corners = buildRoomData(buildCapture(L_SHAPED_ROOM, pose)).walls.map(({ start }) => start);
                expect(corners).toEqual(L_SHAPED_ROOM.outline.map(([x, y]) => ({ x, y })));
            }),
        );
    });

    test('a long diagonal wall does not tilt the plan', () => {
        const diagonal = [
            [0, 0],
            [9.6, 7.2],
        ];
        const { walls } = buildRoomData(buildCapture({ ...FOUR_ROOM_APARTMENT, partitions: [diagonal] }));

        expect(walls[0]).toMatchObject({ start: { x: 0, y: 0 }, end: { x: 9.6, y: 0 } });
    });

    test('gives a document that its schema accepts and Firestore can store', () => {
        const roomData = buildRoomData(buildTwoStoryCapture());

        expect(roomDataSchema.parse(roomData)).toEqual(roomData);
        expect(hasNestedArray(roomData)).toBe(false);
    });
});

describe('estimated area', () => {
    // Each neighboring wall covers 0.1 m of the gap that shortening leaves, and so does each end of the wall itself.
    test.each([
        [0.6, false],
        [0.8, true],
    ])('with a wall %s m too short, isFloorAreaEstimated is %s', (missingLengthM, isEstimated) => {
        const capture = buildCapture();
        capture.walls[1].dimensions[0] -= missingLengthM;

        expect(buildRoomData(capture).isFloorAreaEstimated).toBe(isEstimated);
    });

    test('without a floor, the area is estimated from the hull of the walls', () => {
        const roomData = buildRoomData({ ...buildCapture(), floors: undefined });

        expect(roomData).toMatchObject({ floorAreaM2: 26.96, isFloorAreaEstimated: true });
    });
});

describe('tolerated input', () => {
    test('ignores unknown keys and a byte order mark', () => {
        const text = JSON.stringify({ ...buildCapture(), coreModel: 'AAAA', referenceOriginTransform: [1, 2] });

        expect(parseCapture(`\uFEFF${text}`)).toEqual(buildRoomData());
    });

    test('keeps furniture and sections of unknown categories', () => {
        const capture = buildCapture();
        capture.objects[0].category = { piano: {} };
        capture.sections[0].label = 'garage';

        const { objects, rooms } = buildRoomData(capture);

        expect([objects[0].category, rooms[0].sections[0].type]).toEqual(['piano', 'unidentified']);
    });

    test('skips unreadable furniture', () => {
        const capture = buildCapture();
        capture.objects[0].transform = null;

        expect(buildRoomData(capture).objects).toHaveLength(2);
    });

    test('marks a curved wall as approximate', () => {
        const capture = buildCapture();
        capture.walls[0].curve = { radius: 4, startAngle: { value: 0, unit: { symbol: 'rad' } } };

        expect(buildRoomData(capture).walls[0]).toMatchObject({ lengthM: 5.4, isApproximate: true });
    });

    test.each([null, 'NO-SUCH-WALL'])('gives an opening with parentIdentifier %s to the nearest wall', (parent) => {
        const capture = buildTwoStoryCapture();
        [...capture.doors, ...capture.windows].forEach((opening) => (opening.parentIdentifier = parent));

        expect(buildRoomData(capture).openings).toEqual(buildRoomData(buildTwoStoryCapture()).openings);
    });

    test('adds up the floors of several stories', () => {
        expect(buildRoomData(buildTwoStoryCapture())).toMatchObject({
            floorAreaM2: 93.88,
            isFloorAreaEstimated: false,
        });
    });

    test('reads a floor without corners as the rectangle of its dimensions', () => {
        const capture = buildCapture();
        capture.floors[0].polygonCorners = [];

        expect(buildRoomData(capture).floorAreaM2).toBe(29.16);
    });
});

describe('refused input', () => {
    const capture = buildCapture();
    const encodeWith = (fields) => JSON.stringify({ ...capture, ...fields });

    test.each([
        ['an empty file', '', 'capture_invalid'],
        ['a truncated file', encodeCapture(L_SHAPED_ROOM).slice(0, 500), 'capture_invalid'],
        ['other JSON', '{"name":"lintel"}', 'capture_invalid'],
        [
            'a wall with a short transform',
            encodeWith({ walls: [{ ...capture.walls[0], transform: [1] }] }),
            'capture_invalid',
        ],
        [
            'a negative length',
            encodeWith({ walls: [{ ...capture.walls[0], dimensions: [-1, 2, 0] }] }),
            'capture_invalid',
        ],
        ['a capture without walls', encodeWith({ walls: [] }), 'capture_has_no_walls'],
        [
            'too many walls',
            encodeWith({ walls: Array(MAX_SCAN_WALLS + 1).fill(capture.walls[0]) }),
            'capture_too_complex',
        ],
        [
            'too many openings',
            encodeWith({ doors: Array(MAX_SCAN_OPENINGS).fill(capture.doors[0]) }),
            'capture_too_complex',
        ],
        ['too many rooms', encodeWith({ rooms: Array(MAX_SCAN_ROOMS + 1).fill({}) }), 'capture_too_complex'],
        [
            'too much furniture',
            encodeWith({ objects: Array(MAX_SCAN_OBJECTS + 1).fill(capture.objects[0]) }),
            'capture_too_complex',
        ],
        [
            'too many floors',
            encodeWith({ floors: Array(MAX_SCAN_FLOORS + 1).fill(capture.floors[0]) }),
            'capture_too_complex',
        ],
        [
            'too many corners',
            encodeWith({
                floors: [{ ...capture.floors[0], polygonCorners: Array(MAX_FLOOR_CORNERS + 1).fill([0, 0, 0]) }],
            }),
            'capture_too_complex',
        ],
        ['too many bytes', ' '.repeat(MAX_CAPTURE_BYTES + 1), 'capture_too_large'],
    ])('refuses %s', (_description, text, code) => {
        expect(() => parseCapture(text)).toThrow(expect.objectContaining({ code }));
    });
});
