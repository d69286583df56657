jest.mock('@/api/callOperation', () => ({ callOperation: async () => ({ url: 'signed-url' }) }));

// The unit tests' transformer does not hoist `jest.mock` above imports.
const { createHttpMediaStore } = jest.requireActual('./createHttpMediaStore');

test('sends nothing for an upload that is aborted while its URL is being signed', async () => {
    const uploadFile = jest.fn(async () => 200);
    const controller = new AbortController();
    const file = { uri: 'photo.jpg', contentType: 'image/jpeg', byteSize: 1 };

    const upload = createHttpMediaStore({}, uploadFile).put('uploads/user/key', file, { signal: controller.signal });
    controller.abort();

    await expect(upload).rejects.toMatchObject({ code: 'upload_failed' });
    expect(uploadFile).not.toHaveBeenCalled();
});
