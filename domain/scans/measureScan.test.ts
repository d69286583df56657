import { createRowOfRooms } from '@/dev/scans/layouts';
import { buildCapture, buildRoomData } from '@/tests/support/fixtures/captures';

import { nameRooms, numberWalls } from './measureScan';

test('numbers the openings of each type in the order of their walls', () => {
    const openings = numberWalls(buildRoomData()).flatMap((wall) => wall.openings);

    expect(openings.map(({ name, wallName }) => `${name} in ${wallName}`)).toEqual([
        'Window 1 in Wall 1',
        'Window 2 in Wall 1',
        'Door 1 in Wall 5',
        'Window 3 in Wall 6',
    ]);
});

test('numbers only the rooms that share a name', () => {
    const rooms = nameRooms(buildRoomData(buildCapture(createRowOfRooms(6))));

    expect(rooms.map(({ name }) => name)).toEqual([
        'Living room 1',
        'Kitchen',
        'Bedroom',
        'Bathroom',
        'Dining room',
        'Living room 2',
    ]);
});

test('names an open-plan room after all of its identified sections', () => {
    const capture = buildCapture();
    capture.sections.push(
        { ...capture.sections[0], label: 'kitchen' },
        { ...capture.sections[0], label: 'unidentified' },
    );

    expect(nameRooms(buildRoomData(capture))[0].name).toBe('Living room, Kitchen');
});
