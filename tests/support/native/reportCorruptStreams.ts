import { onLog } from 'firebase/app';

import { CORRUPT_STREAM_ERROR, isCorruptStreamLog } from '../corruptStream';

let logMessages = [];

// onLog reaches only the Firebase modules that are already loaded, so it runs after the test file's imports.
beforeEach(() => {
    logMessages = [];
    onLog(({ message }) => logMessages.push(message), { level: 'warn' });
});

afterEach(() => {
    const logMessage = logMessages.find(isCorruptStreamLog);
    if (logMessage !== undefined) throw new Error(`${CORRUPT_STREAM_ERROR}: ${logMessage}`);
});
