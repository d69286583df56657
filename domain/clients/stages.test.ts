import { getDropStage, isOverdue } from './stages';

test.each([
    ['lead', '2027-01-09', true],
    ['lead', '2027-01-10', false],
    ['won', '2027-01-09', false],
])('on 2027-01-10, a %s with a follow-up on %s is overdue: %s', (stage, followUpDate, expected) => {
    expect(isOverdue({ stage, followUpDate }, '2027-01-10')).toBe(expected);
});

test.each([
    [0.4, 'proposal'],
    [0.6, 'won'],
    [-5, 'lead'],
])('a proposal dragged by %d columns lands in %s', (columnOffset, expectedStage) => {
    expect(getDropStage('proposal', columnOffset)).toBe(expectedStage);
});
