import { File, Paths } from 'expo-file-system';

import { getKeptMediaPath, getUserDirectory } from '@/domain/devicePaths';
import { backupExclusionModule } from '@/modules/backup-exclusion';
import { createNativeDeviceStorage } from '@/services/native/createNativeDeviceStorage';

// The files are in the memory of expo-file-system's own mock.
jest.mock('@/modules/backup-exclusion', () => ({ backupExclusionModule: { excludeDirectory: jest.fn() } }));

const deviceStorage = createNativeDeviceStorage();

const listExcludedPaths = () =>
    backupExclusionModule.excludeDirectory.mock.calls.map(([uri]) => uri.replace(Paths.document.uri, ''));

beforeEach(() => backupExclusionModule.excludeDirectory.mockClear());

test('saving kept media excludes the cache directory of its user from backups', async () => {
    const path = getKeptMediaPath({ userId: 'maya', workspaceId: 'studio' }, 'photo.jpg');

    await deviceStorage.saveFile(path, 'data:image/jpeg;base64,AAAA');

    expect(listExcludedPaths()).toEqual(['users/maya/cache']);
});

test('writing a draft excludes nothing from backups', async () => {
    await deviceStorage.writeText(`${getUserDirectory('maya')}/drafts/studio/photo.json`, '{}');

    expect(listExcludedPaths()).toEqual([]);
});

test('finds media where version 1.0.0 kept it', async () => {
    const file = new File(Paths.document, 'users/maya/cache/workspaces/studio/media/photos~loft.jpg');
    file.create({ intermediates: true });
    const path = getKeptMediaPath({ userId: 'maya', workspaceId: 'studio' }, 'photos/loft.jpg');

    expect(await deviceStorage.getFile(path)).toMatchObject({ uri: file.uri });
});
