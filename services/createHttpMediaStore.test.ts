jest.mock('@/api/callOperation', () => ({ callOperation: async () => ({ url: 'signed-url' }) }));

// The unit tests' transformer does not hoist `jest.mock` above imports.
const { createHttpMediaStore } = jest.requireActual('./createHttpMediaStore');

const file = { uri: 'photo.jpg', contentType: 'image/jpeg', byteSize: 1 };

test('sends nothing for an upload that is aborted while its URL is being signed', async () => {
    const uploadFile = jest.fn(async () => 200);
    const controller = new AbortController();

    const upload = createHttpMediaStore({}, uploadFile).put('uploads/user/key', file, { signal: controller.signal });
    controller.abort();

    await expect(upload).rejects.toMatchObject({ code: 'upload_failed' });
    expect(uploadFile).not.toHaveBeenCalled();
});

describe('an upload in progress', () => {
    let transfer;

    beforeEach(async () => {
        jest.useFakeTimers();
        transfer = await new Promise((resolve) => {
            const uploadFile = (_url, _file, options) => new Promise(() => resolve(options));
            void createHttpMediaStore({}, uploadFile).put('uploads/user/key', file);
        });
    });

    afterEach(() => jest.useRealTimers());

    test('is aborted after a minute without progress', () => {
        jest.advanceTimersByTime(60_000);

        expect(transfer.signal.aborted).toBe(true);
    });

    test('continues for longer than a minute while it reports progress', () => {
        jest.advanceTimersByTime(50_000);
        transfer.onProgress(0.5);
        jest.advanceTimersByTime(50_000);

        expect(transfer.signal.aborted).toBe(false);
    });

    test('continues when a suspended app resumes and each overdue timer fires once', () => {
        jest.runOnlyPendingTimers();

        expect(transfer.signal.aborted).toBe(false);
    });
});
