import { getRecord } from '@/functions/src/database/readRecords';

import { handlerBackend } from '../support/backends';
import { createAdmin, createTeammate } from '../support/fixtures/accounts';
import {
    createJobOwner,
    echoImage,
    getJob,
    getLedgerDeltas,
    grantConsent,
    queueImageJob,
    runJob,
    withdrawConsent,
} from '../support/fixtures/jobs';
import { createPhoto } from '../support/fixtures/projects';
import { runOperationAs } from '../support/runOperationAs';

const SCAN_USE_TYPES = ['image_generation', 'scan_processing'];

test('a job without consent is refused and not charged', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend, { creditBalance: 3, useTypes: [] });

    await expect(queueImageJob(owner, photo)).rejects.toMatchObject({ code: 'consent_required' });
    expect(await getLedgerDeltas(owner)).toEqual([3]);
});

test('records, from a phone too, the processor and disclosure version that the sheet showed', async () => {
    const user = await createAdmin(handlerBackend);
    const { processorName } = await runOperationAs(user, 'getProcessorName');
    const consent = { useType: 'video_generation', granted: true, processorName, disclosureVersion: 1 };

    await runOperationAs(user, 'setConsent', consent, { deviceClass: 'phone' });

    expect(await getRecord(handlerBackend, 'consents', `${user.userId}_video_generation`)).toMatchObject(consent);
});

test.each([{ processorName: 'A former processor' }, { disclosureVersion: 0 }])(
    'refuses consent to %j',
    async (fields) => {
        const processorName = handlerBackend.aiProcessor.name;
        const consent = { useType: 'image_generation', granted: true, processorName, disclosureVersion: 1, ...fields };

        await expect(runOperationAs(await createAdmin(handlerBackend), 'setConsent', consent)).rejects.toMatchObject({
            code: 'disclosure_outdated',
        });
    },
);

test('a queued job is not sent to a processor that replaced the one consented to', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend);
    const editImage = jest.fn(echoImage);

    const job = await runJob(owner, await queueImageJob(owner, photo), { name: 'Another processor', editImage });

    expect(job.status).toBe('failed');
    expect(editImage).not.toHaveBeenCalled();
});

test("withdrawal cancels and refunds only that user's queued jobs", async () => {
    const { owner, photo } = await createJobOwner(handlerBackend, { creditBalance: 3 });
    const teammate = await createTeammate(owner, { creditBalance: 1 });
    await grantConsent(teammate);
    const [jobId, teammateJobId] = [await queueImageJob(owner, photo), await queueImageJob(teammate, photo)];

    await withdrawConsent(owner);

    expect(await getJob(owner, jobId)).toMatchObject({ status: 'canceled', errorCode: 'consent_withdrawn' });
    expect(await getLedgerDeltas(owner)).toEqual([3, -1, 1]);
    expect((await getJob(teammate, teammateJobId)).status).toBe('queued');
});

test('a view of a scan needs scan_processing as well', async () => {
    const { owner, project } = await createJobOwner(handlerBackend);
    const snapshot = await createPhoto(owner, project, { sourceScanId: 'scan' });

    await expect(queueImageJob(owner, snapshot)).rejects.toMatchObject({ code: 'consent_required' });
});

test('a render made from a view of a scan still needs scan_processing', async () => {
    const { owner, project } = await createJobOwner(handlerBackend, { useTypes: SCAN_USE_TYPES });
    const snapshot = await createPhoto(owner, project, { sourceScanId: 'scan' });
    const { id: jobId } = await runJob(owner, await queueImageJob(owner, snapshot));
    const { versionId } = await runOperationAs(owner, 'saveRender', { jobId, note: '' });
    await withdrawConsent(owner, 'scan_processing');

    await expect(queueImageJob(owner, { id: versionId })).rejects.toMatchObject({ code: 'consent_required' });
});

test('withdrawing scan_processing cancels only the jobs that show a scan', async () => {
    const { owner, project, photo } = await createJobOwner(handlerBackend, { useTypes: SCAN_USE_TYPES });
    const scanJobId = await queueImageJob(owner, await createPhoto(owner, project, { sourceScanId: 'scan' }));
    const photoJobId = await queueImageJob(owner, photo);

    await withdrawConsent(owner, 'scan_processing');

    expect((await getJob(owner, scanJobId)).status).toBe('canceled');
    expect((await getJob(owner, photoJobId)).status).toBe('queued');
});
