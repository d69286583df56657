import { randomUUID } from 'node:crypto';

import { createEditorStore } from '@/api/moodboards/createEditorStore';
import { DISCLOSURES } from '@/domain/jobs/disclosures';
import { useAddScanSnapshot } from '@/hooks/mutations/useAddScanSnapshot';
import { useCreateImageJobs } from '@/hooks/mutations/useCreateImageJobs';
import { useCreateVideoJob } from '@/hooks/mutations/useCreateVideoJob';
import { useDeleteAccount } from '@/hooks/mutations/useDeleteAccount';
import { useDeleteMoodboard } from '@/hooks/mutations/useDeleteMoodboard';
import { useDuplicateMoodboard } from '@/hooks/mutations/useDuplicateMoodboard';
import { useImportMoodboardItem } from '@/hooks/mutations/useImportMoodboardItem';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { usePurchase } from '@/hooks/mutations/usePurchase';
import { useRenameWorkspace } from '@/hooks/mutations/useRenameWorkspace';
import { useRestorePurchases } from '@/hooks/mutations/useRestorePurchases';
import { useRestoreVersion } from '@/hooks/mutations/useRestoreVersion';
import { useRetryJob } from '@/hooks/mutations/useRetryJob';
import { useSaveOwnedRecord } from '@/hooks/mutations/useSaveOwnedRecord';
import { useSetConsent } from '@/hooks/mutations/useSetConsent';
import { useShareComparison } from '@/hooks/mutations/useShareComparison';
import { useUpdateProfile } from '@/hooks/mutations/useUpdateProfile';
import { useUploadPendingScan } from '@/hooks/mutations/useUploadPendingScan';
import { usePendingScansQuery } from '@/hooks/queries/usePendingScansQuery';

import { createAdmin, createTeammate } from '../fixtures/accounts';
import { createPendingScan, saveScanAs } from '../fixtures/capture';
import { createClient, createOpportunity } from '../fixtures/clients';
import { createJpeg, createPickedPhoto } from '../fixtures/images';
import { buildImageRequest, echoImage, failRequest, grantConsent, queueImageJob, runJob } from '../fixtures/jobs';
import { createMoodboard } from '../fixtures/moodboards';
import { createPhoto, createVersion } from '../fixtures/projects';
import { createScan } from '../fixtures/scans';
import { createSofa } from '../fixtures/sofas';
import { runOperationAs } from '../runOperationAs';

// A case is `{ prepare, useWrite, deviceClass?, steps? }`. `prepare` builds the server's data and resolves to the
// variables, which go to both `useWrite` and the mutation that it returns. `steps` lists its requests if it has several.

/** For an operation that a screen runs through `useOperationMutation`. */
const buildOperationCase = (operation, prepare) => ({
    [operation]: { prepare, useWrite: () => useOperationMutation(operation) },
});

const prepareEndedJob =
    (editImage) =>
    async ({ owner, photo }) => {
        const jobId = await queueImageJob(owner, photo);
        await runJob(owner, jobId, { editImage });
        return { jobId, note: '' };
    };

const prepareScan = async ({ owner, project }) => ({ ...(await saveScanAs(owner, project)), name: 'Kitchen' });
const prepareMember = async ({ owner }) => ({ memberId: (await createTeammate(owner)).userId, role: 'viewer' });
const createInvitation = (admin, id = randomUUID()) =>
    runOperationAs(admin, 'createInvitation', { id, role: 'viewer' });

const buildMoodboardImportCase = (createSource) => ({
    deviceClass: 'web',
    prepare: async ({ owner, photo }) => {
        const moodboard = await createMoodboard(owner);
        const persistence = { saveVersion: async () => {}, writeDraft: () => {}, removeDraft: () => {} };
        const initialVersion = { revision: 0, content: moodboard };
        const store = createEditorStore(persistence, { initialVersion, draft: null });
        return { ...(await createSource(photo)), moodboard, store };
    },
    useWrite: ({ moodboard, store }) => useImportMoodboardItem(moodboard, store),
});

export const UPLOAD_STEPS = ['signUploadUrl', 'PUT'];

export const MOODBOARD_UPLOAD = {
    ...buildMoodboardImportCase(async () => ({
        kind: 'upload',
        type: 'image',
        photo: await createPickedPhoto('a.jpg'),
    })),
    steps: [...UPLOAD_STEPS, 'storeMoodboardImage'],
};

/** Every write that goes through an operation, by the operation's name. */
export const OPERATION_WRITES = {
    addPhoto: {
        steps: [...UPLOAD_STEPS, 'addPhoto'],
        prepare: async ({ owner }) => ({
            scan: await createScan(owner),
            jpegDataUri: `data:image/jpeg;base64,${(await createJpeg()).toString('base64')}`,
        }),
        useWrite: ({ scan, jpegDataUri }) => {
            const { mutateAsync } = useAddScanSnapshot(scan);
            return { mutateAsync: () => mutateAsync(jpegDataUri) };
        },
    },
    ...buildOperationCase('deletePhoto', ({ photo }) => ({ assetId: photo.id })),
    ...buildOperationCase('deleteVideo', async ({ owner, project }) => ({
        assetId: (await createPhoto(owner, project, { kind: 'video', durationSeconds: 5 })).id,
    })),
    ...buildOperationCase('setProjectCover', ({ project, photo }) => ({ projectId: project.id, assetId: photo.id })),
    ...buildOperationCase('deleteProject', ({ project }) => ({ projectId: project.id })),
    restoreVersion: { prepare: ({ owner, photo }) => createVersion(owner, photo), useWrite: useRestoreVersion },
    createComparisonImage: {
        prepare: async ({ owner, photo }) => ({
            versionId: (await createVersion(owner, photo)).id,
            otherVersionId: null,
            name: 'Loft',
        }),
        useWrite: useShareComparison,
    },

    setConsent: {
        prepare: ({ owner }) => ({
            useType: 'video_generation',
            granted: true,
            processorName: owner.backend.aiProcessor.name,
            disclosureVersion: DISCLOSURES.video_generation.version,
        }),
        useWrite: () => useSetConsent(),
    },
    createImageJobs: { prepare: ({ photo }) => buildImageRequest(photo), useWrite: useCreateImageJobs },
    createVideoJob: {
        prepare: async ({ owner, project, photo }) => {
            await grantConsent(owner, 'video_generation');
            const versions = [await createVersion(owner, photo), await createVersion(owner, photo)];
            return { projectId: project.id, assetIds: versions.map(({ assetId }) => assetId), durationSeconds: 5 };
        },
        useWrite: useCreateVideoJob,
    },
    ...buildOperationCase('cancelJob', async ({ owner, photo }) => ({ jobId: await queueImageJob(owner, photo) })),
    retryJob: { prepare: prepareEndedJob(failRequest), useWrite: useRetryJob },
    ...buildOperationCase('saveRender', prepareEndedJob(echoImage)),
    ...buildOperationCase('reportResult', prepareEndedJob(echoImage)),

    saveScan: {
        steps: ['findSavedScan', ...UPLOAD_STEPS, ...UPLOAD_STEPS, 'saveScan'],
        prepare: ({ owner, project, device }) => createPendingScan(device, { user: owner, project }),
        useWrite: () => {
            usePendingScansQuery();
            return useUploadPendingScan();
        },
    },
    ...buildOperationCase('renameScan', prepareScan),
    ...buildOperationCase('deleteScan', prepareScan),

    storeMoodboardImage: buildMoodboardImportCase((photo) => ({ kind: 'asset', assetId: photo.id })),
    duplicateMoodboard: {
        deviceClass: 'web',
        prepare: ({ owner }) => createMoodboard(owner),
        useWrite: useDuplicateMoodboard,
    },
    deleteMoodboard: {
        deviceClass: 'web',
        prepare: async ({ owner }) => (await createMoodboard(owner)).id,
        useWrite: useDeleteMoodboard,
    },

    ...buildOperationCase('deleteSofa', async ({ owner }) => ({ sofaId: (await createSofa(owner)).id })),
    ...buildOperationCase('deleteClient', async ({ owner }) => ({ clientId: (await createClient(owner)).id })),
    ...buildOperationCase('deleteOpportunity', async ({ owner }) => ({
        opportunityId: (await createOpportunity(owner)).id,
    })),

    ...buildOperationCase('createWorkspace', () => ({ id: randomUUID(), name: 'Second studio', currency: 'EUR' })),
    ...buildOperationCase('changeCurrency', () => ({ currency: 'GBP' })),
    ...buildOperationCase('createInvitation', () => ({ id: randomUUID(), role: 'designer' })),
    ...buildOperationCase('revokeInvitation', async ({ owner }) => {
        const invitationId = randomUUID();
        await createInvitation(owner, invitationId);
        return { invitationId };
    }),
    ...buildOperationCase('redeemInvitation', async ({ owner }) => createInvitation(await createAdmin(owner.backend))),
    ...buildOperationCase('changeMemberRole', prepareMember),
    ...buildOperationCase('removeMember', prepareMember),
    ...buildOperationCase('leaveWorkspace', async ({ owner }) => {
        await createTeammate(owner, { role: 'admin' });
        return {};
    }),
};

const buildRefusedCase = (useWrite) => ({ prepare: () => ({}), useWrite });

/** The other writes. Firestore or the store resends these itself, so the user has nothing to retry. */
export const DIRECT_WRITES = {
    'saving a record': buildRefusedCase(() => useSaveOwnedRecord('projects')),
    'updating the profile': buildRefusedCase(useUpdateProfile),
    'renaming the workspace': buildRefusedCase(useRenameWorkspace),
    'deleting the account': buildRefusedCase(useDeleteAccount),
    'a purchase': buildRefusedCase(usePurchase),
    'restoring purchases': buildRefusedCase(useRestorePurchases),
};
