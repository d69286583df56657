import { getCacheDirectory } from '@/domain/devicePaths';
import { EMPTY_DRAFT } from '@/domain/studio/draft';
import { createMemoryDeviceStorage } from '@/tests/support/native/createMemoryDeviceStorage';

import { listDrafts, readDraft, writeDraft } from './draftFiles';

const DRAFT = {
    ...EMPTY_DRAFT,
    prompt: 'أريكة <b>🛋️</b>',
    marks: [{ kind: 'brush', width: 20, coordinates: [1, 2, 3, 4] }],
    aspect: '16:9',
    variantCount: 3,
    keepRestChoice: false,
};
const DRAFT_PATH = 'users/maya/drafts/norte/photo.json';

const createScope = () => ({ deviceStorage: createMemoryDeviceStorage(), userId: 'maya', workspaceId: 'norte' });

afterEach(() => jest.restoreAllMocks());

test('reads back the marks, prompt and options that were written', async () => {
    const scope = createScope();

    await writeDraft(scope, 'photo', DRAFT);

    expect(await readDraft(scope, 'photo')).toEqual(DRAFT);
});

test('keeps a draft when sign-out removes the cache directory', async () => {
    const scope = createScope();
    await writeDraft(scope, 'photo', DRAFT);

    await scope.deviceStorage.remove(getCacheDirectory(scope.userId));

    expect(await readDraft(scope, 'photo')).toEqual(DRAFT);
});

test("does not give one user another user's draft", async () => {
    const scope = createScope();

    await writeDraft(scope, 'photo', DRAFT);

    expect(await readDraft({ ...scope, userId: 'tomas' }, 'photo')).toEqual(EMPTY_DRAFT);
});

test('removes a draft that becomes empty', async () => {
    const scope = createScope();
    await writeDraft(scope, 'photo', DRAFT);

    await writeDraft(scope, 'photo', EMPTY_DRAFT);

    expect(await listDrafts(scope)).toEqual([]);
});

test.each([
    ['damaged', '{"formatVersion":1,"cont'],
    ['of a newer format', '{"formatVersion":2,"content":{}}'],
])('reports a file that is %s and leaves it in place', async (_description, text) => {
    const scope = createScope();
    await scope.deviceStorage.writeText(DRAFT_PATH, text);

    await expect(readDraft(scope, 'photo')).rejects.toMatchObject({ code: 'draft_unreadable' });
    expect(await scope.deviceStorage.readText(DRAFT_PATH)).toBe(text);
});

test('reports a write that the device refuses', async () => {
    const scope = createScope();
    jest.spyOn(scope.deviceStorage, 'writeText').mockRejectedValue(new Error('ENOSPC'));

    await expect(writeDraft(scope, 'photo', DRAFT)).rejects.toMatchObject({ code: 'draft_not_saved' });
});

test('lists the readable drafts, newest first', async () => {
    const scope = createScope();
    await scope.deviceStorage.writeText(DRAFT_PATH, 'damaged');
    jest.spyOn(Date, 'now').mockReturnValue(1000);
    await writeDraft(scope, 'older', DRAFT);
    jest.spyOn(Date, 'now').mockReturnValue(2000);
    await writeDraft(scope, 'newer', DRAFT);

    expect((await listDrafts(scope)).map(({ assetId }) => assetId)).toEqual(['newer', 'older']);
});
