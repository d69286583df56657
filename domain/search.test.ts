import { buildSearchIndex, searchIndex } from './search';

const index = buildSearchIndex(['Café Ombra', 'Canal Street Loft', 'Łódź atelier'], (name) => name);

test('ignores case and accents', () => {
    expect(searchIndex(index, 'CAFE')).toEqual(['Café Ombra']);
});

test('matches letters that have no decomposed form', () => {
    expect(searchIndex(index, 'lodz')).toEqual(['Łódź atelier']);
});

test('matches words in any order', () => {
    expect(searchIndex(index, ' loft canal ')).toEqual(['Canal Street Loft']);
});
