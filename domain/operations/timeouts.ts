import type { OperationName } from './operations';

/** The server ends any operation after this long. */
export const MAX_OPERATION_SECONDS = 540;

const DEFAULT_TIMEOUT_SECONDS = 70;

/** Their duration grows with the number of documents and files. */
const LONG_RUNNING_OPERATIONS: OperationName[] = [
    'deleteClient',
    'deleteMoodboard',
    'deleteProject',
    'duplicateMoodboard',
    'leaveWorkspace',
    'removeMember',
];

/** How long a device waits for the reply before it reports the server as unreachable. */
export const getOperationTimeoutMs = (operation: OperationName): number =>
    (LONG_RUNNING_OPERATIONS.includes(operation) ? MAX_OPERATION_SECONDS : DEFAULT_TIMEOUT_SECONDS) * 1000;
