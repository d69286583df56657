// The Firestore emulator can interleave two messages on one gRPC Listen stream when a write matches a client's query
// while that client adds another. The SDK then backs off for a minute, so the test's outcome says nothing about the app.
// https://github.com/firebase/firebase-tools/issues/8654

export const CORRUPT_STREAM_ERROR = 'The Firestore emulator corrupted a Listen stream';

export const isCorruptStreamLog = (message) =>
    /RPC 'Listen' stream .*(Received message larger than max|Response message parsing error)/.test(message);

const hasOnlyCorruptStreamFailures = ({ assertionResults }) => {
    const failedTests = assertionResults.filter(({ status }) => status === 'failed');
    return (
        failedTests.length > 0 &&
        failedTests.every(({ failureMessages }) => failureMessages.join().includes(CORRUPT_STREAM_ERROR))
    );
};

/** The failed files of a `jest --json` report, or none if any failure has a cause other than a corrupt stream. */
export const listFilesToRerun = ({ testResults }) => {
    const failedFiles = testResults.filter(({ status }) => status === 'failed');
    return failedFiles.every(hasOnlyCorruptStreamFailures) ? failedFiles.map(({ name }) => name) : [];
};
