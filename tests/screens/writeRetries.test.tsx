import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { callOperation } from '@/api/callOperation';
import { useIsOffline } from '@/context/connection';
import { LiveQueryProvider } from '@/context/liveQueries';
import { ServicesContext } from '@/context/services';
import { WorkspaceContext } from '@/context/workspace';
import { DomainError } from '@/domain/errors/DomainError';
import { OPERATIONS } from '@/domain/operations/operations';
import { getWorkspacePrefix } from '@/domain/storageKeys';
import { executeOperation } from '@/functions/src/operations/executeOperation';

import { handlerBackend } from '../support/backends';
import { createJobOwner } from '../support/fixtures/jobs';
import { readUri } from '../support/native/createMemoryDeviceStorage';
import { createTestDevice } from '../support/native/createTestDevice';
import { DIRECT_WRITES, OPERATION_WRITES } from '../support/native/writeCases';

// The app's hooks call the server's handlers in this process, so that a test can lose a reply after the commit.
jest.mock('@/api/callOperation');
jest.mock('@/context/connection');

/** These store nothing that a repetition could duplicate. */
const STATELESS_OPERATIONS = [
    'countProjectItems',
    'deleteUpload',
    'getProcessorName',
    'signDownloadUrls',
    'signUploadUrl',
];
/** No mutation hook calls these directly. `tests/functions/` repeats each of them. */
const ACCOUNT_OPERATIONS = ['deleteAccount', 'getAccountToken', 'initializeAccount', 'redeemPurchase'];

const renderWrite = async ({ deviceClass = 'tablet', prepare, useWrite }) => {
    const fixtures = await createJobOwner(handlerBackend, { creditBalance: 10 });
    const { owner } = fixtures;
    const put = async (key, file) => handlerBackend.objectStore.write(key, await readUri(file.uri), file.contentType);
    const device = await createTestDevice({ deviceClass, mediaStore: { put, getUrl: async (key) => key } });
    const variables = await prepare({ ...fixtures, device });

    const queryClient = new QueryClient();
    const workspace = { ...owner, deviceClass, role: 'admin' };
    const wrapper = ({ children }) => (
        <ServicesContext value={device}>
            <QueryClientProvider client={queryClient}>
                <LiveQueryProvider userId={owner.userId}>
                    <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
                </LiveQueryProvider>
            </QueryClientProvider>
        </ServicesContext>
    );
    const { result } = renderHook(() => useWrite(variables), { wrapper });
    await act(async () => {});

    const runWrite = async () => {
        let errorCode = null;
        await act(() => result.current.mutateAsync(variables).catch((error) => (errorCode = error.code ?? error)));
        return errorCode;
    };
    return { owner, runWrite };
};

const connectToServer = ({ userId }, { lostOperation = null } = {}) =>
    callOperation.mockImplementation(async ({ deviceClass }, operation, input) => {
        const output = await executeOperation(handlerBackend, { userId, data: { operation, deviceClass, input } });
        if (operation === lostOperation) throw new DomainError('unreachable', `the reply to ${operation} was lost`);
        return output;
    });

/** The user's and the workspace's documents and files, with the counters that a repeated write could raise. */
const readServerState = async ({ userId, workspaceId }) => {
    const collections = await handlerBackend.firestore.listCollections();
    const snapshots = await Promise.all(
        collections.flatMap((collection) =>
            Object.entries({ workspaceId, userId }).map(([field, value]) => collection.where(field, '==', value).get()),
        ),
    );
    return {
        documents: snapshots.flatMap(({ docs }) =>
            docs.map((document) => {
                const { byteSize, latestVersionNumber, revision } = document.data();
                return { collectionName: document.ref.parent.id, byteSize, latestVersionNumber, revision };
            }),
        ),
        fileCount: (await handlerBackend.objectStore.list(getWorkspacePrefix(workspaceId))).length,
        balance: (await handlerBackend.firestore.doc(`creditBalances/${userId}`).get()).get('balance'),
    };
};

beforeEach(() => {
    jest.resetAllMocks();
    useIsOffline.mockReturnValue(false);
});

test('the table covers every operation', () => {
    const coveredOperations = [...Object.keys(OPERATION_WRITES), ...STATELESS_OPERATIONS, ...ACCOUNT_OPERATIONS];

    expect(coveredOperations.sort()).toEqual(Object.keys(OPERATIONS).sort());
});

test.each(Object.entries({ ...OPERATION_WRITES, ...DIRECT_WRITES }))(
    '%s is refused offline before anything is sent',
    async (_name, writeCase) => {
        useIsOffline.mockReturnValue(true);
        const { runWrite } = await renderWrite(writeCase);

        expect(await runWrite()).toBe('offline');
        expect(callOperation).not.toHaveBeenCalled();
    },
);

test.each(Object.entries(OPERATION_WRITES))(
    'a retry of %s after a lost reply succeeds and duplicates nothing',
    async (operation, writeCase) => {
        const { owner, runWrite } = await renderWrite(writeCase);
        connectToServer(owner, { lostOperation: operation });
        expect(await runWrite()).toBe('unreachable');
        const committedState = await readServerState(owner);

        connectToServer(owner);

        expect(await runWrite()).toBeNull();
        expect(await readServerState(owner)).toEqual(committedState);
    },
);
