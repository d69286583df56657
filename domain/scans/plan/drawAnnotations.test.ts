import fc from 'fast-check';

import { createRowOfRooms, FOUR_ROOM_APARTMENT, L_SHAPED_ROOM } from '@/dev/scans/layouts';
import { buildCapture, buildRoomData } from '@/tests/support/fixtures/captures';

import { createSegmentBox, isBoxClear } from '../../geometry/overlap';
import { drawAnnotations } from './drawAnnotations';
import { getTextBox, scaleSegment } from './planShapes';
import { getStoryPlan } from './storyPlan';

const createPlan = (layout) => getStoryPlan(buildRoomData(buildCapture(layout)));

const drawTexts = (plan, options) =>
    drawAnnotations(plan, { fontSize: 11, unitSystem: 'metric', ...options }).filter(({ kind }) => kind === 'text');

test('labels the room and dimensions every wall when there is space', () => {
    const texts = drawTexts(createPlan(L_SHAPED_ROOM), { scale: 55 }).map(({ text }) => text);

    expect(texts).toEqual(['Living room', '24.8 m²', '5.40 m', '5.40 m', '3.40 m', '3.20 m', '2.20 m', '2.00 m']);
});

test('no label touches a wall or another label, at any scale', () => {
    const plans = fc.constantFrom(...[L_SHAPED_ROOM, FOUR_ROOM_APARTMENT, createRowOfRooms(11)].map(createPlan));
    const unitSystems = fc.constantFrom('metric', 'imperial');

    fc.assert(
        fc.property(plans, fc.integer({ min: 5, max: 240 }), unitSystems, (plan, scale, unitSystem) => {
            const wallBoxes = plan.walls.map((wall) => createSegmentBox(scaleSegment(wall, scale), 1));
            const textBoxes = drawTexts(plan, { scale, unitSystem }).map(getTextBox);
            return textBoxes.every((box, index) => isBoxClear(box, [...wallBoxes, ...textBoxes.slice(0, index)]));
        }),
    );
});

test('a greater scale reveals the dimensions that had no space', () => {
    const plan = createPlan(createRowOfRooms(11));
    const countDimensions = (scale) => drawTexts(plan, { scale }).filter(({ role }) => role === 'dimensionText').length;

    expect(countDimensions(4)).toBeLessThan(plan.walls.length);
    expect(countDimensions(60)).toBe(plan.walls.length);
});

test('shows the dimension of the selected wall even without space', () => {
    const plan = createPlan(createRowOfRooms(11));

    const texts = drawTexts(plan, { scale: 4, selectedWallId: plan.walls.at(-1).id });

    expect(texts).toContainEqual(expect.objectContaining({ role: 'selectedDimension', text: '4.20 m' }));
});

test('selecting a dimensioned wall moves no label', () => {
    const plan = createPlan(L_SHAPED_ROOM);
    const listCenters = (selectedWallId) => drawTexts(plan, { scale: 55, selectedWallId }).map(({ center }) => center);

    expect(listCenters(plan.walls[3].id)).toEqual(listCenters(null));
});
