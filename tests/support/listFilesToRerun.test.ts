import { listFilesToRerun } from './listFilesToRerun';

const PASSED_TEST = { status: 'passed', duration: 900 };
const FAILED_TEST = { status: 'failed', duration: 900 };
const TIMED_OUT_TEST = { status: 'failed', duration: 30_900 };

const buildFailedFile = (name, ...assertionResults) => ({ name, status: 'failed', assertionResults });

const TIMED_OUT_FILE = buildFailedFile('tests/screens/offline.test.tsx', PASSED_TEST, TIMED_OUT_TEST);

test('reruns the screen test file whose only failure is a timeout', () => {
    const passedFile = { name: 'tests/screens/projects.test.tsx', status: 'passed', assertionResults: [PASSED_TEST] };

    expect(listFilesToRerun({ testResults: [passedFile, TIMED_OUT_FILE] })).toEqual([TIMED_OUT_FILE.name]);
});

test.each([
    ['a test fails before its timeout', buildFailedFile('tests/screens/queue.test.tsx', TIMED_OUT_TEST, FAILED_TEST)],
    ['a file does not load', buildFailedFile('tests/screens/queue.test.tsx')],
    ['a server test times out', buildFailedFile('tests/functions/accounts.test.ts', TIMED_OUT_TEST)],
])('reruns nothing when %s', (_description, failedFile) => {
    expect(listFilesToRerun({ testResults: [TIMED_OUT_FILE, failedFile] })).toEqual([]);
});
