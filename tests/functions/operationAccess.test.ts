import { OPERATIONS } from '@/domain/operations/operations';
import { executeOperation } from '@/functions/src/operations/executeOperation';

import { handlerBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { runOperationAs } from '../support/runOperationAs';

/** These change only the caller's own account or membership, or nothing at all. */
const ACCOUNT_OPERATIONS = [
    'createWorkspace',
    'deleteAccount',
    'deleteUpload',
    'findSavedScan',
    'getAccountToken',
    'getProcessorName',
    'initializeAccount',
    'leaveWorkspace',
    'redeemInvitation',
    'redeemPurchase',
    'setConsent',
    'signDownloadUrls',
    'signUploadUrl',
];
const READER_OPERATIONS = ['createComparisonImage', 'reportResult'];

const operationNames = Object.keys(OPERATIONS);
const workspaceOperations = operationNames.filter((name) => !ACCOUNT_OPERATIONS.includes(name));
const writingOperations = workspaceOperations.filter((name) => !READER_OPERATIONS.includes(name));

let admin, viewer, outsider;

beforeAll(async () => {
    [admin, outsider] = await Promise.all([createAdmin(handlerBackend), createAdmin(handlerBackend)]);
    viewer = await createTeammate(admin, { role: 'viewer' });
});

test.each(operationNames)('%s refuses a signed-out caller', (operation) =>
    expect(
        executeOperation(handlerBackend, { userId: undefined, data: { operation, deviceClass: 'web', input: {} } }),
    ).rejects.toMatchObject({ code: 'unauthenticated' }),
);

test.each(workspaceOperations)('%s refuses a non-member', (operation) =>
    expect(runOperationAs(outsider, operation, { workspaceId: admin.workspaceId })).rejects.toMatchObject({
        code: 'permission_denied',
    }),
);

test.each(writingOperations)('%s refuses a viewer', (operation) =>
    expect(runOperationAs(viewer, operation)).rejects.toMatchObject({ code: 'permission_denied' }),
);

test.each(writingOperations.filter((name) => name !== 'saveScan'))('%s refuses the phone tag', (operation) =>
    expect(runOperationAs(admin, operation, {}, { deviceClass: 'phone' })).rejects.toMatchObject({
        code: 'device_read_only',
    }),
);
