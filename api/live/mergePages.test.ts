import { mergePages, mergeSavingRecords } from './mergePages';

const query = { collectionName: 'versions', workspaceId: 'workspace', newestFirstBy: 'number' };
const createPage = (numbers, isComplete) => ({
    records: numbers.map((number) => ({ id: `v${number}`, number })),
    isComplete,
});

test('keeps known records that sort after a limited page', () => {
    expect(mergePages(query, createPage([5, 4], false), createPage([4, 3, 2], true))).toMatchObject(
        createPage([5, 4, 3, 2], false),
    );
});

test('drops a known record that the page shows to be gone', () => {
    expect(mergePages(query, createPage([5, 3], false), createPage([5, 4, 3], true))).toMatchObject(
        createPage([5, 3], false),
    );
});

test('replaces everything with a complete page', () => {
    expect(mergePages(query, createPage([5], true), createPage([5, 4], true))).toEqual(createPage([5], true));
});

test('dates the merged records by the page that they came from', () => {
    const page = { ...createPage([5, 4], false), receivedAt: 200 };
    const knownPage = { ...createPage([4, 3], true), receivedAt: 100 };

    expect(mergePages(query, page, knownPage).tail).toEqual({ startIndex: 2, receivedAt: 100 });
});

test('takes only the saving records from a local page', () => {
    const savingRecord = { id: 'v4', number: 4, isSaving: true };
    const localPage = { records: [savingRecord, { id: 'v1', number: 1 }], isComplete: true };

    expect(mergeSavingRecords(localPage, createPage([5, 4], true)).records).toEqual([
        savingRecord,
        { id: 'v5', number: 5 },
    ]);
});
