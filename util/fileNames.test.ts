import { createFileName } from './fileNames';

test('removes path separators and leading dots', () => {
    expect(createFileName('../Loft: 1/2', 'pdf')).toBe('Loft 1 2.pdf');
});

test('falls back to the app name when nothing is left', () => {
    expect(createFileName('???', 'csv')).toBe('Lintel.csv');
});
