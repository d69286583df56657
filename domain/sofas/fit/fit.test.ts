import { FOUR_ROOM_APARTMENT } from '@/dev/scans/layouts';
import { buildCapture, buildRoomData } from '@/tests/support/fixtures/captures';

import { getStoryPlan } from '../../scans/plan/storyPlan';
import { DEFAULT_DESIGN, STARTING_LAYOUTS } from '../designEdits';
import { layOutSofa } from '../layOutSofa';
import { assessFit } from './assessFit';
import { checkDelivery } from './checkDelivery';
import { preserveBackPosition } from './pose';
import { snapPose } from './snapPose';
import { suggestPose } from './suggestPose';

/** 5.4 m square, less the notch where x > 3.2 and y > 3.4. Its door spans x 1.85 to 2.75 at y 5.4. */
const room = buildRoomData();
const plan = getStoryPlan(room);
const apartment = buildRoomData(buildCapture(FOUR_ROOM_APARTMENT));

const buildLayout = (fields) => layOutSofa({ ...DEFAULT_DESIGN, ...fields });
/** 3.10 × 1.02 m. */
const straightSofa = buildLayout({ modules: STARTING_LAYOUTS.Straight });
/** 1.30 × 1.02 m. */
const armchair = buildLayout({ modules: ['mediumSeat'] });

const buildPose = (x, y, angleDeg = 0) => ({ x, y, angleDeg });
const matchPose = (x, y, angleDeg = 0) => ({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
    angleDeg: expect.closeTo(angleDeg),
});

const getClearancesCm = ({ clearances }) =>
    Object.fromEntries(clearances.map(({ side, distanceM }) => [side, Math.abs(Math.round(distanceM * 100))]));

const rotatePoint = ({ x, y }, angleDeg) => {
    const [cos, sin] = [Math.cos((angleDeg * Math.PI) / 180), Math.sin((angleDeg * Math.PI) / 180)];
    return { x: x * cos - y * sin, y: x * sin + y * cos };
};

const rotatedPlan = getStoryPlan({
    ...room,
    walls: room.walls.map((wall) => ({ ...wall, start: rotatePoint(wall.start, 30), end: rotatePoint(wall.end, 30) })),
    floors: room.floors.map((floor) => ({ ...floor, outline: floor.outline.map((point) => rotatePoint(point, 30)) })),
});
const buildRotatedPose = (x, y, angleDeg = 30) => ({ ...rotatePoint({ x, y }, 30), angleDeg });

describe('assessFit', () => {
    test('a sofa inside the room fits, with a clearance on each side', () => {
        const fit = assessFit(plan, straightSofa, buildPose(2.5, 1));

        expect([fit.status, getClearancesCm(fit)]).toEqual(['fits', { back: 49, front: 189, left: 95, right: 135 }]);
    });

    test('a sofa that touches two walls fits', () => {
        const fit = assessFit(plan, straightSofa, buildPose(1.55, 0.51));

        expect([fit.status, getClearancesCm(fit)]).toMatchObject(['fits', { back: 0, left: 0 }]);
    });

    test('a sofa that is 2 cm past a wall crosses it', () => {
        expect(assessFit(plan, straightSofa, buildPose(2.7, 0.49)).status).toBe('crossesWall');
    });

    test('a wall that runs along the seam between two modules is crossed', () => {
        const layout = buildLayout({ modules: ['mediumSeat', 'mediumSeat'] });

        expect(assessFit(getStoryPlan(apartment), layout, buildPose(5.6, 1.5)).status).toBe('crossesWall');
    });

    test('a sofa may stand in an open passage', () => {
        expect(assessFit(getStoryPlan(apartment), armchair, buildPose(3.7, 4.4)).status).toBe('fits');
    });

    test('a sofa in the notch of an L-shaped room is outside', () => {
        expect(assessFit(plan, armchair, buildPose(4.4, 4.5)).status).toBe('outside');
    });

    test('a sofa that reaches into the notch crosses both its walls', () => {
        expect(assessFit(plan, straightSofa, buildPose(2.5, 3.4)).crossedWalls).toHaveLength(2);
    });

    test('an L-shaped sofa fits around the notch, although its bounds do not', () => {
        const layout = buildLayout({ modules: STARTING_LAYOUTS['L-shape'] });

        expect(assessFit(plan, layout, buildPose(3, 2.9, 270)).status).toBe('fits');
    });

    test('a rotated room gives the same clearances', () => {
        const fit = assessFit(rotatedPlan, straightSofa, buildRotatedPose(2.5, 1));

        expect(getClearancesCm(fit)).toEqual({ back: 49, front: 189, left: 95, right: 135 });
    });

    test('a sofa that is not turned with a rotated room crosses its wall', () => {
        expect(assessFit(rotatedPlan, straightSofa, buildRotatedPose(2.5, 1, 0)).status).toBe('crossesWall');
    });

    test("a sofa within a door's width of it blocks the door", () => {
        expect(assessFit(plan, armchair, buildPose(2.3, 4.1)).status).toBe('blocksDoor');
    });

    test('a sofa beside a door does not block it', () => {
        expect(assessFit(plan, armchair, buildPose(1.2, 4.89, 180)).status).toBe('fits');
    });
});

describe('snapPose', () => {
    test.each([
        ['near a wall moves against it', buildPose(2.7, 0.65), matchPose(2.7, 0.51)],
        ['slightly past a wall comes back', buildPose(2.7, 0.4), matchPose(2.7, 0.51)],
        ['near a corner moves into it', buildPose(1.7, 0.6), matchPose(1.55, 0.51)],
        ['that is almost square becomes square', buildPose(2.7, 1.7, 4), matchPose(2.7, 1.7)],
        ['away from the walls stays', buildPose(2.7, 1.7, 15), matchPose(2.7, 1.7, 15)],
    ])('a sofa %s', (_, pose, expectedPose) => {
        expect(snapPose(plan, straightSofa, pose, 0.2)).toEqual(expectedPose);
    });

    test('a sofa snaps to a wall of a rotated room', () => {
        const { x, y } = buildRotatedPose(2.7, 0.51);

        expect(snapPose(rotatedPlan, straightSofa, buildRotatedPose(2.7, 0.65, 26), 0.2)).toEqual(matchPose(x, y, 30));
    });

    test('a sofa cannot be dropped beyond the plan', () => {
        expect(snapPose(plan, straightSofa, buildPose(40, 2), 0.2).x).toBeCloseTo(5.4);
    });
});

test('the suggested pose fits, with the back against a wall', () => {
    const fit = assessFit(plan, straightSofa, suggestPose(plan, straightSofa));

    expect([fit.status, getClearancesCm(fit).back]).toEqual(['fits', 0]);
});

test('adding a chaise keeps the back against its wall', () => {
    const placement = buildPose(2.7, 0.51);
    const straightDesign = { ...DEFAULT_DESIGN, modules: STARTING_LAYOUTS.Straight, placement };

    expect(preserveBackPosition(straightDesign, { ...DEFAULT_DESIGN, placement }).placement).toEqual(
        matchPose(2.7, 0.84),
    );
});

describe('checkDelivery', () => {
    const listNarrowDoorWidths = (layout) =>
        checkDelivery(apartment, layout)
            .doors.filter(({ isPassable }) => !isPassable)
            .map(({ widthCm }) => widthCm);

    test('uses the two shorter sides of the largest module', () => {
        expect(checkDelivery(room, buildLayout({}))).toMatchObject({ moduleName: 'Chaise', crossSectionCm: [78, 98] });
    });

    test('a module that is 78 cm high fails only the 75 cm door', () => {
        expect(listNarrowDoorWidths(buildLayout({}))).toEqual([75]);
    });

    test('a module that is 72 cm high passes the 75 cm door on its side', () => {
        expect(listNarrowDoorWidths(buildLayout({ line: 'lineB' }))).toEqual([]);
    });
});
