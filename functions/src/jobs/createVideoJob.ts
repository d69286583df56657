import { DomainError } from '@/domain/errors/DomainError';
import { getRequiredUseTypes } from '@/domain/jobs/disclosures';
import { pickStoredImage } from '@/domain/records/storedImage';

import { getWorkspaceRecord } from '../operations/access';
import type { OperationHandler } from '../operations/types';
import { getJobId, submitRequest } from './submitRequest';
import { assertFfmpegAvailable } from './video/runFfmpeg';

export const createVideoJob: OperationHandler<'createVideoJob'> = async (context, input) => {
    const { workspaceId, projectId, requestId, assetIds, durationSeconds } = input;
    const [renders] = await Promise.all([
        Promise.all(assetIds.map((id) => getWorkspaceRecord(context, 'assets', { workspaceId, id }))),
        assertFfmpegAvailable(context.ffmpegPath),
    ]);
    const [firstRender] = renders;
    if (!firstRender || renders.some((asset) => asset.kind !== 'render' || asset.projectId !== projectId)) {
        throw new DomainError('invalid_input', `assetIds must all be renders of project ${projectId}`);
    }

    await submitRequest(
        context,
        {
            workspaceId,
            projectId,
            ownerId: context.userId,
            type: 'video',
            requestId,
            variantCount: 1,
            inputAssetIds: assetIds,
            sourceImage: pickStoredImage(firstRender),
            sourceScanId: renders.find(({ sourceScanId }) => sourceScanId !== null)?.sourceScanId ?? null,
            parentVersionId: null,
            prompt: '',
            aspect: 'original',
            durationSeconds,
            requiredUseTypes: getRequiredUseTypes('video', renders),
        },
        null,
    );
    return { jobId: getJobId(requestId, 1) };
};
