import { getInitials, joinDetails, truncateText } from './text';

test('joins left-to-right details without control characters', () => {
    expect(joinDetails('Loft', null, '3 items')).toBe('Loft · 3 items');
});

test('isolates a right-to-left detail from the number after it', () => {
    expect(joinDetails('بيت', '3 items')).toBe('\u200E\u2068بيت\u2069 · 3 items');
});

test.each([
    ['🏡🏡🏡', '🏡🏡🏡'],
    ['🏡🏡🏡🏡', '🏡🏡…'],
])('truncates %s to three whole characters', (text, expectedText) => {
    expect(truncateText(text, 3)).toBe(expectedText);
});

test('keeps two Arabic initials from joining', () => {
    expect(getInitials('بيت الحديقة')).toBe('ب\u200Cا');
});
