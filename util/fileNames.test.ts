import { createFileName } from './fileNames';

test('removes path separators and leading dots', () => {
    expect(createFileName('../Loft: 1/2', 'pdf')).toBe('Loft 1 2.pdf');
});

test('falls back to the app name when nothing is left', () => {
    expect(createFileName('???', 'csv')).toBe('Lintel.csv');
});

test('removes the characters that a file URI on Android cannot hold', () => {
    expect(createFileName('Loft [v2]', 'pdf')).toBe('Loft v2.pdf');
});
