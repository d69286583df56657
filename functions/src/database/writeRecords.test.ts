import { runTransaction } from './writeRecords';

const createFirestoreFailingOnce = (message) => ({
    runTransaction: jest.fn().mockRejectedValueOnce(new Error(message)).mockResolvedValue('committed'),
});

test('runs a transaction again after it was closed during a read', async () => {
    const firestore = createFirestoreFailingOnce('3 INVALID_ARGUMENT: Transaction is invalid or closed.');

    expect(await runTransaction(firestore, jest.fn())).toBe('committed');
});

test('does not run a transaction again after any other failure', async () => {
    const firestore = createFirestoreFailingOnce('6 ALREADY_EXISTS');

    await expect(runTransaction(firestore, jest.fn())).rejects.toThrow('ALREADY_EXISTS');
});
