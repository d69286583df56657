import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit';

const BYTES = Buffer.from('room');
const DAY_MS = 24 * 60 * 60 * 1000;

const createPrefix = () => `uploads/${randomUUID()}/`;

const putBytes = (url, { body = BYTES, contentType = 'image/jpeg' } = {}) =>
    fetch(url, { method: 'PUT', body, headers: { 'content-type': contentType } });

/** Runs `sign` with the clock set back a day. */
const signYesterday = async (sign) => {
    jest.useFakeTimers({ now: Date.now() - DAY_MS, advanceTimers: true, doNotFake: ['nextTick', 'queueMicrotask'] });
    try {
        return await sign();
    } finally {
        jest.useRealTimers();
    }
};

/** Registers the tests that every `ObjectStore` passes. */
export const testObjectStoreContract = (objectStore) => {
    const storeObject = async (key = `${createPrefix()}file`) => {
        await objectStore.write(key, BYTES, 'image/jpeg');
        return key;
    };
    const signUpload = (key = `${createPrefix()}file`) =>
        objectStore.signUploadUrl({ key, contentType: 'image/jpeg', byteSize: BYTES.length });

    test('reads what was written', async () => {
        expect(await objectStore.read(await storeObject())).toEqual(BYTES);
    });

    test('reports the size of an object', async () => {
        expect(await objectStore.getByteSize(await storeObject())).toBe(BYTES.length);
    });

    test('rejects a read of a missing object', () =>
        expect(objectStore.read(`${createPrefix()}file`)).rejects.toThrow());

    test('reports no size for a deleted object', async () => {
        const key = await storeObject();
        await objectStore.delete(key);
        expect(await objectStore.getByteSize(key)).toBeNull();
    });

    test('deletes a missing object without an error', () =>
        expect(objectStore.delete(`${createPrefix()}file`)).resolves.toBeUndefined());

    test('lists only the objects under a prefix', async () => {
        const prefix = createPrefix();
        const key = await storeObject(`${prefix}nested/file`);
        await storeObject();
        expect(await objectStore.list(prefix)).toEqual([
            { key, byteSize: BYTES.length, modifiedAt: expect.any(Number) },
        ]);
    });

    test('lists more objects than fit in one reply', async () => {
        const prefix = createPrefix();
        const keys = Array.from({ length: 1005 }, (_, index) => `${prefix}${index}`);
        for (const keyBatch of chunk(keys, 25)) await Promise.all(keyBatch.map((key) => storeObject(key)));
        expect(await objectStore.list(prefix)).toHaveLength(keys.length);
    });

    test('stores an upload to a signed URL', async () => {
        const key = `${createPrefix()}file`;
        await putBytes(await signUpload(key));
        expect(await objectStore.read(key)).toEqual(BYTES);
    });

    test.each([
        ['length', { body: Buffer.from('a larger room') }],
        ['content type', { contentType: 'text/html' }],
    ])('refuses an upload with another %s than was signed', async (_description, request) => {
        expect((await putBytes(await signUpload(), request)).status).toBe(403);
    });

    test('refuses an expired upload URL', async () => {
        expect((await putBytes(await signYesterday(signUpload))).status).toBe(403);
    });

    test('serves an object at a signed URL', async () => {
        const response = await fetch(await objectStore.signDownloadUrl(await storeObject()));
        expect(await response.text()).toBe('room');
    });

    test('refuses an expired download URL', async () => {
        const key = await storeObject();
        expect((await fetch(await signYesterday(() => objectStore.signDownloadUrl(key)))).status).toBe(403);
    });

    test('refuses a download URL that was altered to another key', async () => {
        const [key, otherKey] = await Promise.all([storeObject(), storeObject()]);
        const url = await objectStore.signDownloadUrl(key);
        expect((await fetch(url.replace(key, otherKey))).status).toBe(403);
    });

    test('refuses an upload to a download URL', async () => {
        expect((await putBytes(await objectStore.signDownloadUrl(await storeObject()))).status).toBe(403);
    });
};
