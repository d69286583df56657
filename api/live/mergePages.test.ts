import { mergePages } from './mergePages';

const query = { collectionName: 'versions', workspaceId: 'workspace', newestFirstBy: 'number' };
const createPage = (numbers, isComplete) => ({
    records: numbers.map((number) => ({ id: `v${number}`, number })),
    isComplete,
});

test('keeps known records that sort after a limited page', () => {
    expect(mergePages(query, createPage([5, 4], false), createPage([4, 3, 2], true))).toEqual(
        createPage([5, 4, 3, 2], false),
    );
});

test('drops a known record that the page shows to be gone', () => {
    expect(mergePages(query, createPage([5, 3], false), createPage([5, 4, 3], true))).toEqual(
        createPage([5, 3], false),
    );
});

test('replaces everything with a complete page', () => {
    expect(mergePages(query, createPage([5], true), createPage([5, 4], true))).toEqual(createPage([5], true));
});
