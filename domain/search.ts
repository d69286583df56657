import { deburr } from 'es-toolkit';

type SearchIndex<Item> = { item: Item; text: string }[];

export const normalizeText = (text: string): string => deburr(text).toLowerCase();

/** Normalizes each item's text once, so that a keystroke only compares strings. */
export const buildSearchIndex = <Item>(items: Item[], getText: (item: Item) => string): SearchIndex<Item> =>
    items.map((item) => ({ item, text: normalizeText(getText(item)) }));

/** Returns the items that contain every word of `searchText`, ignoring case and accents. */
export const searchIndex = <Item>(index: SearchIndex<Item>, searchText: string): Item[] => {
    const words = normalizeText(searchText).split(/\s+/);
    return index.filter(({ text }) => words.every((word) => text.includes(word))).map(({ item }) => item);
};
