import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import sharp from 'sharp';

import { getRecord, listRecords } from '@/functions/src/database/readRecords';

import { handlerBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import { echoImage, grantConsent, queueImageJob, runJob } from '../support/fixtures/jobs';
import { createPhoto, createProject, createVersion } from '../support/fixtures/projects';
import { runOperationAs } from '../support/runOperationAs';

let owner;
let version;

beforeEach(async () => {
    owner = await createAdmin(handlerBackend, { creditBalance: 2 });
    version = await createVersion(owner, await createPhoto(owner, await createProject(owner)));
});

describe('restoreVersion', () => {
    const restoreVersion = (user, newVersionId = randomUUID()) =>
        runOperationAs(user, 'restoreVersion', { versionId: version.id, newVersionId });

    test('adds the next version with the same image, by whoever restored it', async () => {
        const teammate = await createTeammate(owner);
        const newVersionId = randomUUID();

        await restoreVersion(teammate, newVersionId);

        expect(await getRecord(handlerBackend, 'versions', newVersionId)).toMatchObject({
            number: 2,
            image: version.image,
            authorId: teammate.userId,
            parentVersionId: version.id,
            restoredFromNumber: 1,
        });
    });

    test('leaves the old version as it was', async () => {
        await restoreVersion(owner);

        expect(await getRecord(handlerBackend, 'versions', version.id)).toEqual(version);
    });

    test('numbers ten simultaneous restores 2 to 11', async () => {
        const results = await Promise.all(range(10).map(() => restoreVersion(owner)));

        expect(results.map(({ number }) => number).sort((a, b) => a - b)).toEqual(range(2, 12));
    });

    test('adds nothing for a repeated call', async () => {
        const newVersionId = randomUUID();

        await restoreVersion(owner, newVersionId);
        await restoreVersion(owner, newVersionId);

        expect(await listRecords(handlerBackend, 'versions', { projectId: version.projectId })).toHaveLength(2);
    });

    test('refuses an id that another asset has', async () => {
        await expect(restoreVersion(owner, version.sourceAssetId)).rejects.toMatchObject({ code: 'invalid_input' });
    });

    test('refuses a version of another workspace', async () => {
        await expect(restoreVersion(await createAdmin(handlerBackend))).rejects.toMatchObject({ code: 'not_found' });
    });
});

describe('a version made from another version', () => {
    const continueVersion = async ({ assetId }) => {
        await grantConsent(owner);
        const jobId = await queueImageJob(owner, { id: assetId });
        await runJob(owner, jobId, { editImage: echoImage });
        await runOperationAs(owner, 'saveRender', { jobId, note: '' });
        return getRecord(handlerBackend, 'versions', jobId);
    };

    test('records the photo that the chain started from', async () => {
        const thirdVersion = await continueVersion(await continueVersion(version));

        expect(thirdVersion.originalImage).toEqual(version.sourceImage);
    });

    test('finds that photo through a version that was stored without it', async () => {
        const secondVersion = await continueVersion(version);
        await handlerBackend.firestore
            .doc(`versions/${secondVersion.id}`)
            .update({ originalImage: FieldValue.delete() });

        expect((await continueVersion(secondVersion)).originalImage).toEqual(version.sourceImage);
    });

    test('passes that photo on when it is restored', async () => {
        const { id: versionId } = await continueVersion(version);
        const newVersionId = randomUUID();

        await runOperationAs(owner, 'restoreVersion', { versionId, newVersionId });

        expect((await getRecord(handlerBackend, 'versions', newVersionId)).originalImage).toEqual(version.sourceImage);
    });
});

describe('createComparisonImage', () => {
    const createComparison = (user, otherVersionId = null) =>
        runOperationAs(
            user,
            'createComparisonImage',
            { versionId: version.id, otherVersionId },
            { deviceClass: 'phone' },
        );

    const readMeanColor = async (image) => [...(await image.resize(1, 1, { fit: 'fill' }).raw().toBuffer())];
    const openImage = async (storageKey) => sharp(await handlerBackend.objectStore.read(storageKey));

    test("gives a viewer's phone the source above the render", async () => {
        const { storageKey } = await createComparison(await createTeammate(owner, { role: 'viewer' }));

        const height = Math.ceil((1600 * version.image.height) / version.image.width);
        const panels = [
            [120, version.sourceImage],
            [240 + height, version.image],
        ];
        for (const [top, { previewKey }] of panels) {
            const color = await readMeanColor(
                (await openImage(storageKey)).extract({ left: 40, top, width: 1600, height }),
            );
            const expectedColor = await readMeanColor(await openImage(previewKey));
            expect(color).toEqual(expectedColor.map((value) => expect.closeTo(value, -1)));
        }
    });

    test('refuses a second version from another workspace', async () => {
        const outsider = await createAdmin(handlerBackend);
        const foreignVersion = await createVersion(
            outsider,
            await createPhoto(outsider, await createProject(outsider)),
        );

        await expect(createComparison(owner, foreignVersion.id)).rejects.toMatchObject({ code: 'not_found' });
    });
});
