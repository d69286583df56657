import { describeSeating, listParts } from './describeSofa';
import { addModule, changeLine, DEFAULT_DESIGN, moveModule, removeModule, STARTING_LAYOUTS } from './designEdits';
import { MAX_SOFA_MODULES } from './limits';

const buildDesign = (modules, fields = {}) => ({ ...DEFAULT_DESIGN, modules, ...fields });

test('a seat added at the chaise end goes in before the chaise', () => {
    const { design, index } = addModule(buildDesign(['mediumSeat', 'chaise']), 'wideSeat', 2);

    expect([design.modules, index]).toEqual([['mediumSeat', 'wideSeat', 'chaise'], 1]);
});

test.each([
    ['a third corner', STARTING_LAYOUTS['U-shape'], 'corner'],
    ['an ottoman when both ends are closed', ['chaise', 'mediumSeat', 'chaise'], 'ottoman'],
    ['a chaise beside a corner', ['corner', 'mediumSeat', 'corner'], 'chaise'],
    ['a module past the limit', Array(MAX_SOFA_MODULES).fill('narrowSeat'), 'narrowSeat'],
    [
        'a chaise that would run into the opposite one',
        ['chaise', 'mediumSeat', 'corner', 'mediumSeat', 'corner', 'mediumSeat'],
        'chaise',
    ],
])('does not offer %s', (_, modules, type) => {
    expect(addModule(buildDesign(modules), type, modules.length)).toBeNull();
});

test('a seat swaps with its neighbor', () => {
    expect(moveModule(buildDesign(['narrowSeat', 'wideSeat']), 0, 1).design.modules).toEqual([
        'wideSeat',
        'narrowSeat',
    ]);
});

test('a chaise moves to the other end in one step', () => {
    expect(moveModule(buildDesign(STARTING_LAYOUTS.Chaise), 2, -1).index).toBe(0);
});

test('the first module cannot move left', () => {
    expect(moveModule(buildDesign(STARTING_LAYOUTS.Straight), 0, -1)).toBeNull();
});

test.each([
    ['the only seat', ['mediumSeat', 'ottoman'], 0],
    ['the seat between two corners', ['corner', 'mediumSeat', 'corner'], 1],
])('does not remove %s', (_, modules, index) => {
    expect(removeModule(buildDesign(modules), index)).toBeNull();
});

test('changing the line picks one of its finishes', () => {
    expect(changeLine(DEFAULT_DESIGN, 'lineB').finish).toBe('moss-velvet');
});

test('refuses a line in whose sizes the layout overlaps', () => {
    const modules = ['chaise', 'mediumSeat', 'corner', 'wideSeat', 'corner', 'mediumSeat', 'chaise'];

    expect(changeLine(buildDesign(modules, { line: 'lineB' }), 'lineA')).toBeNull();
});

test('the parts list counts equal parts and ends with the arms', () => {
    expect(listParts(DEFAULT_DESIGN).map(({ quantity, name }) => [quantity, name])).toEqual([
        [2, 'Seat 90'],
        [1, 'Chaise'],
        [2, 'Wide arm'],
    ]);
});

test('a double seat counts twice and an ottoman not at all', () => {
    expect(describeSeating(buildDesign(['wideSeat', 'ottoman'], { line: 'lineB' }))).toBe('2 seats · straight');
});
