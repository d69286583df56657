import { sumBy } from 'es-toolkit';

import type { LedgerEntry } from '@/domain/records/credits';
import type { GenerationJob } from '@/domain/records/generationJob';
import { pickStoredImage } from '@/domain/records/storedImage';
import type { Version } from '@/domain/records/version';
import { getRecord, listRecords } from '@/functions/src/database/readRecords';
import { buildQueuedJob } from '@/functions/src/jobs/addJobs';

import { SEED_ACCOUNTS, SEED_WORKSPACE_ID } from './accounts';
import { getTimeDaysAgo, getTimeHoursAgo, saveRecords, type SeedContext } from './seedContext';

const GENERATION_TIME_MS = 3 * 60_000;

type JobOrigin = Pick<
    Version,
    'id' | 'workspaceId' | 'projectId' | 'ownerId' | 'sourceAssetId' | 'sourceImage' | 'prompt' | 'createdAt'
>;

const buildJob = (origin: JobOrigin, outcome: Partial<GenerationJob>): GenerationJob => {
    const { id, workspaceId, projectId, ownerId, sourceAssetId, sourceImage, prompt, createdAt } = origin;
    const job = buildQueuedJob(
        {
            workspaceId,
            projectId,
            ownerId,
            type: 'image',
            requestId: id,
            variantCount: 1,
            inputAssetIds: [sourceAssetId],
            sourceImage,
            sourceScanId: null,
            parentVersionId: null,
            prompt,
            aspect: 'original',
            durationSeconds: null,
            requiredUseTypes: ['image_generation'],
        },
        { id, variantNumber: 1 },
    );
    return { ...job, ...outcome, createdAt: createdAt - GENERATION_TIME_MS, statusChangedAt: createdAt };
};

const buildSavedJob = (version: Version): GenerationJob =>
    buildJob(version, {
        status: 'succeeded',
        progress: 1,
        resultImage: version.image,
        resultAssetId: version.assetId,
        versionNumber: version.number,
    });

const buildFailedJob = async (context: SeedContext): Promise<GenerationJob> => {
    const photo = await getRecord(context, 'assets', 'alder-road-kitchen-photo');
    const origin = {
        ...photo,
        id: 'alder-road-kitchen-failed',
        ownerId: SEED_ACCOUNTS.admin.userId,
        sourceAssetId: photo.id,
        sourceImage: pickStoredImage(photo),
        prompt: 'Sage green fronts, a travertine island and brass pendants.',
        createdAt: getTimeHoursAgo(5),
    };
    return buildJob(origin, { status: 'failed', errorCode: 'processor_busy' });
};

const buildLedgerEntries = (job: GenerationJob): LedgerEntry[] => {
    const { id: jobId, ownerId: userId, creditsCost, createdAt, statusChangedAt } = job;
    const entry = { userId, jobId, jobType: job.type };
    const charge: LedgerEntry = {
        ...entry,
        id: `charge_${jobId}`,
        delta: -creditsCost,
        reason: 'job_charge',
        createdAt,
    };
    if (job.status === 'succeeded') return [charge];
    return [
        charge,
        { ...entry, id: `refund_${jobId}`, delta: creditsCost, reason: 'refund', createdAt: statusChangedAt },
    ];
};

/** Adds the job behind each seeded version, and a failed one. Each opening purchase grows by what its owner spent. */
export const seedJobs = async (context: SeedContext): Promise<void> => {
    const versions = await listRecords(context, 'versions', { workspaceId: SEED_WORKSPACE_ID });
    const jobs = [...versions.map(buildSavedJob), await buildFailedJob(context)];
    const jobEntries = jobs.flatMap(buildLedgerEntries);
    const purchases = await listRecords(context, 'creditLedger', { reason: 'purchase' });

    await saveRecords(context, 'generationJobs', jobs);
    await saveRecords(
        context,
        'jobRequests',
        jobs.map(({ id, workspaceId, projectId, ownerId }) => ({
            id,
            workspaceId,
            projectId,
            ownerId,
            marksJson: '[]',
            isRestUnchanged: false,
            references: [],
        })),
    );
    await saveRecords(
        context,
        'versions',
        versions.map((version) => ({ ...version, jobId: version.id })),
    );
    await saveRecords(context, 'creditLedger', [
        ...jobEntries,
        ...purchases.map((purchase) => ({
            ...purchase,
            delta: purchase.delta - sumBy(jobEntries, ({ userId, delta }) => (userId === purchase.userId ? delta : 0)),
            createdAt: getTimeDaysAgo(45),
        })),
    ]);
};
