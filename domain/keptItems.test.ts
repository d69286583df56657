import { getKeepState } from './keptItems';

const error = new Error('the download failed');
const unfinishedItem = { isComplete: false, byteSize: 10 };
const finishedItem = { isComplete: true, byteSize: 30 };

test.each([
    ['an item that is not listed', undefined, {}, { status: 'notKept' }],
    ['a download that waits for its turn', unfinishedItem, {}, { status: 'downloading', fraction: 0 }],
    ['a running download', unfinishedItem, { transfer: { fraction: 0.4 } }, { status: 'downloading', fraction: 0.4 }],
    ['a failed download', unfinishedItem, { transfer: { error } }, { status: 'failed', error }],
    ['a failed download while offline', unfinishedItem, { transfer: { error }, isOffline: true }, { status: 'paused' }],
    ['a complete item whose update failed', finishedItem, { transfer: { error } }, { status: 'kept', byteSize: 30 }],
])('gives the state of %s', (_description, item, circumstances, expectedState) => {
    expect(getKeepState(item, circumstances)).toEqual(expectedState);
});
