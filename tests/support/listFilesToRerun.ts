import { SCREEN_TIMEOUT_MS } from './timeouts';

// When a write commits while a client adds a listener, the Firestore emulator can miss the write or corrupt the stream
// (https://github.com/firebase/firebase-tools/issues/8654). A test of the app then waits until its timeout.
const APP_TEST_PATH_PATTERN = /tests\/(screens|acceptance|e2e)\//;

const hasOnlyTimeouts = ({ name, assertionResults }) => {
    const failedTests = assertionResults.filter(({ status }) => status === 'failed');
    return (
        APP_TEST_PATH_PATTERN.test(name) &&
        failedTests.length > 0 &&
        failedTests.every(({ duration }) => duration >= SCREEN_TIMEOUT_MS)
    );
};

/** The failed files of a `jest --json` report if every failure is an app test that timed out, and otherwise none. */
export const listFilesToRerun = ({ testResults }) => {
    const failedFiles = testResults.filter(({ status }) => status === 'failed');
    return failedFiles.every(hasOnlyTimeouts) ? failedFiles.map(({ name }) => name) : [];
};
