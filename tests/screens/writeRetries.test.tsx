import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { memoize, sortBy } from 'es-toolkit';

import { useIsOffline } from '@/context/connection';
import { LiveQueryProvider } from '@/context/liveQueries';
import { ServicesContext } from '@/context/services';
import { WorkspaceContext } from '@/context/workspace';
import { OPERATIONS } from '@/domain/operations/operations';
import { getUploadPrefix, getWorkspacePrefix } from '@/domain/storageKeys';
import { executeOperation } from '@/functions/src/operations/executeOperation';

import { handlerBackend } from '../support/backends';
import { createJobOwner } from '../support/fixtures/jobs';
import { createTestDevice } from '../support/native/createTestDevice';
import { interruptRequests, listInterruptions } from '../support/native/interruptRequests';
import { DIRECT_WRITES, MOODBOARD_UPLOAD, OPERATION_WRITES } from '../support/native/writeCases';

jest.mock('@/context/connection');

/** These store nothing that a repetition could duplicate. */
const STATELESS_OPERATIONS = [
    'countProjectItems',
    'deleteUpload',
    'findSavedScan',
    'getProcessorName',
    'signDownloadUrls',
    'signUploadUrl',
];
/** No mutation hook calls these directly. `interruptedFlows.test.tsx` interrupts each of them. */
const ACCOUNT_OPERATIONS = ['deleteAccount', 'getAccountToken', 'initializeAccount', 'redeemPurchase'];

const originalFetch = globalThis.fetch;

/** Runs operations in this process, in the project without triggers. Returns the list of the steps that arrive. */
const connectToServer = ({ userId }) => {
    const sentSteps = [];
    globalThis.fetch = async (url, request) => {
        if (request?.method === 'PUT') sentSteps.push('PUT');
        if (!String(url).endsWith('/runOperation')) return originalFetch(url, request);

        const { data } = JSON.parse(request.body);
        sentSteps.push(data.operation);
        const result = await executeOperation(handlerBackend, { userId, data });
        return { status: 200, json: async () => ({ result }) };
    };
    return sentSteps;
};

const renderWrite = async ({ deviceClass = 'tablet', prepare, useWrite }) => {
    const fixtures = await createJobOwner(handlerBackend, { creditBalance: 10 });
    const { owner } = fixtures;
    const device = await createTestDevice({ deviceClass });
    device.mediaStore.getUrl = async (key) => key;
    const sentSteps = connectToServer(owner);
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
    return { owner, runWrite, sentSteps };
};

/** The user's and the workspace's documents and files, with the counters that a repeated write could raise. */
const readServerState = async ({ userId, workspaceId }) => {
    const collections = await handlerBackend.firestore.listCollections();
    const snapshots = await Promise.all(
        collections.flatMap((collection) =>
            Object.entries({ workspaceId, userId }).map(([field, value]) => collection.where(field, '==', value).get()),
        ),
    );
    const documents = snapshots.flatMap(({ docs }) =>
        docs.map((document) => {
            const { byteSize, latestVersionNumber, revision } = document.data();
            return { collectionName: document.ref.parent.id, byteSize, latestVersionNumber, revision };
        }),
    );
    return {
        documents: sortBy(documents, [(document) => JSON.stringify(document)]),
        fileCount: (await handlerBackend.objectStore.list(getWorkspacePrefix(workspaceId))).length,
        balance: (await handlerBackend.firestore.doc(`creditBalances/${userId}`).get()).get('balance'),
    };
};

const listUploads = ({ userId }) => handlerBackend.objectStore.list(getUploadPrefix(userId));

beforeEach(() => useIsOffline.mockReturnValue(false));

afterEach(() => {
    jest.restoreAllMocks();
    globalThis.fetch = originalFetch;
});

test('the table covers every operation', () => {
    const coveredOperations = [...Object.keys(OPERATION_WRITES), ...STATELESS_OPERATIONS, ...ACCOUNT_OPERATIONS];

    expect(coveredOperations.sort()).toEqual(Object.keys(OPERATIONS).sort());
});

test.each(Object.entries({ ...OPERATION_WRITES, ...DIRECT_WRITES }))(
    '%s is refused offline before anything is sent',
    async (_name, writeCase) => {
        useIsOffline.mockReturnValue(true);
        const { runWrite, sentSteps } = await renderWrite(writeCase);

        expect(await runWrite()).toBe('offline');
        expect(sentSteps).toEqual([]);
    },
);

describe.each(Object.entries({ ...OPERATION_WRITES, 'a moodboard upload': MOODBOARD_UPLOAD }))(
    '%s',
    (name, writeCase) => {
        const { steps = [name] } = writeCase;
        const runUninterrupted = memoize(async () => {
            const { owner, runWrite, sentSteps } = await renderWrite(writeCase);
            await runWrite();
            return { sentSteps, state: await readServerState(owner) };
        });

        test('consists of the steps that are interrupted', async () => {
            expect((await runUninterrupted()).sentSteps).toEqual(steps);
        });

        test.each(listInterruptions(steps))(
            'fails when %s is interrupted %s (%d), and a retry stores it once',
            async (step, moment, skipCount) => {
                const { state: expectedState } = await runUninterrupted();
                const { owner, runWrite } = await renderWrite(writeCase);
                const isCommitted = step === steps.at(-1) && moment === 'before its reply';
                const initialState = await readServerState(owner);
                interruptRequests(step, moment, { skipCount });
                expect(await runWrite()).toBe('unreachable');
                expect(await readServerState(owner)).toEqual(isCommitted ? expectedState : initialState);

                expect(await runWrite()).toBeNull();

                expect(await readServerState(owner)).toEqual(expectedState);
                expect(await listUploads(owner)).toEqual([]);
            },
        );
    },
);
