import { readdirSync } from 'node:fs';

import { uniqBy } from 'es-toolkit';

import { indexes } from '@/firestore.indexes.json';

// The emulator runs any query, while Firestore refuses one that filters and also sorts or sums without an index.

/** A builder's second argument changes which fields it filters on only when it is "all" or null. */
const SECOND_ARGUMENTS = ['id', 'all', null];

/** Queries that no builder declares: the board's totals, the automatic cover and the stored bytes of a user. */
const OTHER_QUERIES = [
    'opportunities: stage, workspaceId; valueMinorUnits ASCENDING',
    'assets: kind, projectId, workspaceId; createdAt ASCENDING',
    'assets: ownerId; byteSize ASCENDING',
    'generationJobs: ownerId, resultAssetId, workspaceId; resultImage.byteSize ASCENDING',
    'moodboards: ownerId; byteSize ASCENDING',
    'scans: ownerId; byteSize ASCENDING',
    'versions: ownerId, restoredFromNumber; image.byteSize ASCENDING',
];

const describeIndex = (collectionName, equalityFields, { fieldPath, order }) =>
    `${collectionName}: ${equalityFields.sort().join(', ')}; ${fieldPath} ${order}`;

const describeRequiredIndex = ({ collectionName, workspaceId, filters = {}, newestFirstBy, ascendingBy }) => {
    const equalityFields = [...Object.keys(filters), ...(workspaceId === null ? [] : ['workspaceId'])];
    const fieldPath = newestFirstBy ?? ascendingBy;
    if (fieldPath === undefined || equalityFields.length === 0) return [];
    return [
        describeIndex(collectionName, equalityFields, { fieldPath, order: newestFirstBy ? 'DESCENDING' : 'ASCENDING' }),
    ];
};

const listDeclaredQueries = () =>
    readdirSync('api/queries')
        .filter((fileName) => fileName.endsWith('Queries.ts'))
        .flatMap((fileName) => Object.entries(jest.requireActual(`./${fileName}`)))
        .filter(([exportName]) => /^get\w+Query$/.test(exportName))
        .flatMap(([, buildQuery]) => SECOND_ARGUMENTS.map((argument) => buildQuery('id', argument)));

test('firestore.indexes.json has exactly the composite indexes that the queries need', () => {
    const requiredIndexes = uniqBy([...listDeclaredQueries().flatMap(describeRequiredIndex), ...OTHER_QUERIES], String);

    const configuredIndexes = indexes.map(({ collectionGroup, fields }) =>
        describeIndex(
            collectionGroup,
            fields.slice(0, -1).map(({ fieldPath }) => fieldPath),
            fields.at(-1),
        ),
    );

    expect(configuredIndexes.sort()).toEqual(requiredIndexes.sort());
});
