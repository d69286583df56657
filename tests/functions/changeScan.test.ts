import { getWorkspacePrefix } from '@/domain/storageKeys';

import { handlerBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { listOwnScans, saveScanAs } from '../support/fixtures/capture';
import { createProject } from '../support/fixtures/projects';
import { runOperationAs } from '../support/runOperationAs';

let admin;
let author;
let input;

beforeEach(async () => {
    admin = await createAdmin(handlerBackend);
    author = await createTeammate(admin);
    input = { ...(await saveScanAs(author, await createProject(admin))), name: 'Mezzanine' };
});

test.each(['tablet', 'web'])('the author renames a scan on %s', async (deviceClass) => {
    await runOperationAs(author, 'renameScan', input, { deviceClass });

    expect(await listOwnScans(author)).toMatchObject([{ name: 'Mezzanine' }]);
});

test('the author deletes a scan with its files', async () => {
    await runOperationAs(author, 'deleteScan', input);

    expect(await listOwnScans(author)).toEqual([]);
    expect(await handlerBackend.objectStore.list(getWorkspacePrefix(author.workspaceId))).toEqual([]);
});

test('a deletion succeeds when it is repeated after a lost reply', async () => {
    await runOperationAs(author, 'deleteScan', input);

    await expect(runOperationAs(author, 'deleteScan', input)).resolves.toBeNull();
});

describe.each(['renameScan', 'deleteScan'])('%s', (operation) => {
    test('is refused for an admin who is not the author', async () => {
        await expect(runOperationAs(admin, operation, input)).rejects.toMatchObject({ code: 'not_owner' });
    });

    test('is refused on a phone', async () => {
        await expect(runOperationAs(author, operation, input, { deviceClass: 'phone' })).rejects.toMatchObject({
            code: 'device_read_only',
        });
    });

    test('does not find a scan of another workspace', async () => {
        const outsider = await createAdmin(handlerBackend);

        await expect(runOperationAs(outsider, operation, input)).rejects.toMatchObject({ code: 'not_found' });
    });
});
