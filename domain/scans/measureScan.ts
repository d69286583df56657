import { groupBy, uniq } from 'es-toolkit';

import type { UnitSystem } from '../records/user';
import { formatArea, formatLength } from '../units';
import type { Opening, OpeningType, Room, RoomData, SectionType, Wall } from './roomData';
import { getNetWallArea } from './wallFace';

export const OPENING_NAMES: Record<OpeningType, string> = { door: 'Door', window: 'Window', opening: 'Opening' };

const SECTION_NAMES: Record<SectionType, string> = {
    livingRoom: 'Living room',
    diningRoom: 'Dining room',
    kitchen: 'Kitchen',
    bedroom: 'Bedroom',
    bathroom: 'Bathroom',
    unidentified: 'Room',
};

export type NumberedOpening = Opening & { name: string; wallName: string };
export type NumberedWall = Wall & { number: number; name: string; openings: NumberedOpening[] };
export type MeasuredWall = NumberedWall & { netAreaM2: number };
export type NamedRoom = Room & { name: string };

export const getSectionName = (type: SectionType): string => SECTION_NAMES[type];

export const getIdentifiedSections = ({ sections }: Room): Room['sections'] =>
    sections.filter(({ type }) => type !== 'unidentified');

export const formatWallLength = ({ lengthM, isApproximate }: Wall, unitSystem: UnitSystem): string =>
    (isApproximate ? '≈ ' : '') + formatLength(lengthM, unitSystem);

export const formatFloorArea = ({ floorAreaM2, isFloorAreaEstimated }: RoomData, unitSystem: UnitSystem): string =>
    (isFloorAreaEstimated ? '~' : '') + formatArea(floorAreaM2, unitSystem);

export const getStoryName = (story: number): string => (story < 0 ? `Basement ${-story}` : `Floor ${story + 1}`);

export const getStories = ({ walls }: RoomData): number[] =>
    uniq(walls.map(({ story }) => story)).sort((a, b) => a - b);

/** Walls and openings with the names that every list, drawing and export gives them. */
export const numberWalls = ({ walls, openings }: RoomData): NumberedWall[] => {
    const openingCounts: Record<OpeningType, number> = { door: 0, window: 0, opening: 0 };
    return walls.map((wall, index) => {
        const wallName = `Wall ${index + 1}`;
        const wallOpenings = openings
            .filter(({ wallId }) => wallId === wall.id)
            .map((opening) => {
                openingCounts[opening.type] += 1;
                return { ...opening, name: `${OPENING_NAMES[opening.type]} ${openingCounts[opening.type]}`, wallName };
            });
        return { ...wall, number: index + 1, name: wallName, openings: wallOpenings };
    });
};

export const measureWalls = (roomData: RoomData): MeasuredWall[] =>
    numberWalls(roomData).map((wall) => ({ ...wall, netAreaM2: getNetWallArea(wall, wall.openings) }));

/** Names each room after its sections, and numbers the rooms that would share a name. */
export const nameRooms = ({ rooms }: RoomData): NamedRoom[] => {
    const namedRooms = rooms.map((room) => {
        const sectionNames = uniq(getIdentifiedSections(room).map(({ type }) => getSectionName(type)));
        return { ...room, name: sectionNames.join(', ') || getSectionName('unidentified') };
    });
    const roomsByName = groupBy(namedRooms, ({ name }) => name);
    return namedRooms.map((room) => {
        const sameNameRooms = roomsByName[room.name] ?? [];
        return sameNameRooms.length > 1 ? { ...room, name: `${room.name} ${sameNameRooms.indexOf(room) + 1}` } : room;
    });
};
