import { formatArea, formatDimensions, formatLength } from './units';

test('formats a length in feet and inches to the nearest quarter inch', () => {
    expect(formatLength(5.4, 'imperial')).toBe('17′ 8½″');
});

test('carries twelve rounded inches into the next foot', () => {
    expect(formatLength(0.608, 'imperial')).toBe('2′ 0″');
});

test('formats an area in square feet', () => {
    expect(formatArea(24.8, 'imperial')).toBe('267 ft²');
});

test('names the metric unit once for several dimensions', () => {
    expect(formatDimensions([250, 105.25, 74], 'metric')).toBe('250 × 105.3 × 74 cm');
});
