import { compact, uniq } from 'es-toolkit';

import { MAX_SCAN_FLOORS } from '../limits';
import type { Floor, OpeningType, RoomData, Wall } from '../roomData';
import type { Capture, CapturedOpening, CapturedRoom } from './captureSchema';
import {
    convertFloor,
    convertObject,
    convertOpening,
    convertRoom,
    convertWall,
    getTotalArea,
    inferFloor,
} from './convertElements';
import { hasOpenOutline } from './hasOpenOutline';
import { createPlanFrame } from './planFrame';
import { sortWalls } from './sortWalls';

const inferFloors = (walls: Wall[]): Floor[] =>
    uniq(walls.map((wall) => wall.story))
        .slice(0, MAX_SCAN_FLOORS)
        .map((story) =>
            inferFloor(
                story,
                walls.filter((wall) => wall.story === story),
            ),
        );

/** Walls, openings and area come from the top level, which a structure has merged; only the room list comes from `rooms`. */
export const deriveRoomData = (capture: Capture): RoomData => {
    const frame = createPlanFrame(capture.walls);
    const convertFloors = (room: CapturedRoom): Floor[] => room.floors.map((floor) => convertFloor(floor, frame));

    const unsortedWalls = capture.walls.map((wall) => convertWall(wall, frame));
    const floors = capture.floors.length > 0 ? convertFloors(capture) : inferFloors(unsortedWalls);
    const walls = sortWalls(unsortedWalls, floors);
    const convertOpenings = (openings: CapturedOpening[], type: OpeningType) =>
        openings.map((opening) => convertOpening(opening, { type, walls, frame }));

    return {
        walls,
        openings: [
            ...convertOpenings(capture.doors, 'door'),
            ...convertOpenings(capture.windows, 'window'),
            ...convertOpenings(capture.openings, 'opening'),
        ],
        floors,
        rooms:
            capture.rooms.length > 0
                ? capture.rooms.map((room) => convertRoom(room, convertFloors(room), frame))
                : [convertRoom(capture, floors, frame)],
        objects: compact(capture.objects).map((object) => convertObject(object, frame)),
        floorAreaM2: getTotalArea(floors),
        isFloorAreaEstimated: capture.floors.length === 0 || hasOpenOutline(floors, walls),
    };
};
