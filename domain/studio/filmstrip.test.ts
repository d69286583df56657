import { findRootAssetId, listOpenJobs, listVariants } from './filmstrip';

const buildJob = (id, fields = {}) => ({
    id,
    type: 'image',
    ownerId: 'maya',
    status: 'succeeded',
    versionNumber: null,
    retryJobId: null,
    variantNumber: 1,
    createdAt: 0,
    ...fields,
});
const getIds = (jobs) => jobs.map(({ id }) => id);

test('finds the photo behind a chain of versions', () => {
    const versions = [
        { assetId: 'third', sourceAssetId: 'first' },
        { assetId: 'second', sourceAssetId: 'other-photo' },
        { assetId: 'first', sourceAssetId: 'photo' },
    ];

    expect(findRootAssetId('third', versions)).toBe('photo');
});

test("lists only the user's unsaved image jobs, oldest first", () => {
    const jobs = [
        buildJob('running', { status: 'running', createdAt: 2 }),
        buildJob('unsaved', { createdAt: 1 }),
        buildJob('saved', { versionNumber: 1 }),
        buildJob('canceled', { status: 'canceled' }),
        buildJob('retried', { status: 'failed', retryJobId: 'running' }),
        buildJob('video', { type: 'video' }),
        buildJob('teammate', { ownerId: 'tomas' }),
    ];

    expect(getIds(listOpenJobs(jobs, 'maya'))).toEqual(['unsaved', 'running']);
});

test('lists a failed job only until the next request', () => {
    const jobs = [
        buildJob('earlier', { status: 'failed', requestId: 'first', createdAt: 1 }),
        buildJob('latest', { status: 'failed', requestId: 'second', createdAt: 2 }),
    ];

    expect(getIds(listOpenJobs(jobs, 'maya'))).toEqual(['latest']);
});

test('replaces a failed variant with its retry', () => {
    const jobs = [
        buildJob('second', { variantNumber: 2 }),
        buildJob('failed', { retryJobId: 'retry' }),
        buildJob('retry'),
    ];

    expect(getIds(listVariants(jobs))).toEqual(['retry', 'second']);
});
