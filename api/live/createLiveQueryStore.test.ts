import { QueryClient } from '@tanstack/react-query';

const subscribeToRecords = jest.fn(() => () => {});
jest.doMock('./firestoreRecords', () => ({ subscribeToRecords }));
const { createLiveQueryStore } = jest.requireActual('./createLiveQueryStore');

const ABSENCE_MS = 10 * 60_000;

const countSubscriptionsAfterReturn = (query) => {
    const store = createLiveQueryStore({
        queryClient: new QueryClient(),
        deviceStorage: { readText: async () => null },
        userId: 'user',
    });
    const release = store.retain(query);
    release();
    jest.advanceTimersByTime(ABSENCE_MS);
    store.retain(query);
    return subscribeToRecords.mock.calls.length;
};

beforeEach(() => {
    jest.useFakeTimers();
    subscribeToRecords.mockClear();
});

test('stops the listener of a list that no screen shows', () => {
    expect(countSubscriptionsAfterReturn({ collectionName: 'projects', workspaceId: 'workspace' })).toBe(2);
});

test('does not read a search list again when its screen reopens', () => {
    const query = { collectionName: 'projects', workspaceId: 'workspace', isSearchList: true };

    expect(countSubscriptionsAfterReturn(query)).toBe(1);
});
