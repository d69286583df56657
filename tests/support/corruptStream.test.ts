import { CORRUPT_STREAM_ERROR, isCorruptStreamLog, listFilesToRerun } from './corruptStream';

const PASSED_TEST = { status: 'passed', failureMessages: [] };
const FAILED_TEST = { status: 'failed', failureMessages: ['Unable to find an element'] };
const CORRUPTED_TEST = { status: 'failed', failureMessages: ['Unable to find an element', CORRUPT_STREAM_ERROR] };

const buildFailedFile = (name, ...assertionResults) => ({ name, status: 'failed', assertionResults });

test.each([
    ['8 RESOURCE_EXHAUSTED: Received message larger than max (704835591 vs 17825792)', true],
    ['13 INTERNAL: Response message parsing error: invalid wire type 4 at offset 9', true],
    ['14 UNAVAILABLE: No connection established', false],
])('a Listen stream that ends with "%s" is corrupt: %s', (status, expected) => {
    const message = `GrpcConnection RPC 'Listen' stream 0x2f8e53ad error. Message: ${status}`;

    expect(isCorruptStreamLog(message)).toBe(expected);
});

test('reruns the file whose only failure is a corrupt stream', () => {
    const testResults = [
        { name: 'projects.test.tsx', status: 'passed', assertionResults: [PASSED_TEST] },
        buildFailedFile('offline.test.tsx', PASSED_TEST, CORRUPTED_TEST),
    ];

    expect(listFilesToRerun({ testResults })).toEqual(['offline.test.tsx']);
});

test.each([
    ['another test of that file fails', [buildFailedFile('offline.test.tsx', CORRUPTED_TEST, FAILED_TEST)]],
    [
        'a test of another file fails',
        [buildFailedFile('offline.test.tsx', CORRUPTED_TEST), buildFailedFile('projects.test.tsx', FAILED_TEST)],
    ],
    [
        'another file does not load',
        [buildFailedFile('offline.test.tsx', CORRUPTED_TEST), buildFailedFile('projects.test.tsx')],
    ],
])('reruns nothing when %s', (_description, testResults) => {
    expect(listFilesToRerun({ testResults })).toEqual([]);
});
