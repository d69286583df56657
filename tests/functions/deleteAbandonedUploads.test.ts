import { mkdtemp } from 'node:fs/promises';
import path from 'node:path';

import { addHours } from 'date-fns/addHours';

import { createFakeObjectStore } from '@/dev/functions/createFakeObjectStore';
import { getStackDirectory } from '@/dev/stack/environment';
import { deleteAbandonedUploads } from '@/functions/src/media/deleteAbandonedUploads';

test.each([
    ['deletes an upload after a day', 'uploads/user/file', 25, null],
    ['keeps a recent upload', 'uploads/user/file', 1, 4],
    ['keeps workspace media of any age', 'workspaces/studio/file', 25, 4],
])('%s', async (_title, key, ageHours, expectedByteSize) => {
    const mediaDirectory = await mkdtemp(path.join(getStackDirectory(), 'uploads-'));
    const objectStore = createFakeObjectStore({ baseUrl: '', mediaDirectory });
    await objectStore.write(key, Buffer.from('data'), 'text/plain');

    await deleteAbandonedUploads(objectStore, addHours(Date.now(), ageHours).getTime());

    expect(await objectStore.getByteSize(key)).toBe(expectedByteSize);
});
