import { DomainError } from '@/domain/errors/DomainError';
import { getRequiredUseTypes } from '@/domain/jobs/disclosures';
import { getCropRectangle } from '@/domain/marks/aspectRatio';
import { hasBrushMarks } from '@/domain/marks/mark';
import { pickStoredImage } from '@/domain/records/storedImage';

import { getWorkspaceRecord } from '../operations/access';
import type { OperationHandler } from '../operations/types';
import { isMaskEmpty } from './image/masks';
import { resolveReference } from './resolveReference';
import { submitRequest } from './submitRequest';

export const createImageJobs: OperationHandler<'createImageJobs'> = async (context, input) => {
    const { workspaceId, requestId, prompt, aspect, marks, variantCount } = input;
    const [source, references] = await Promise.all([
        getWorkspaceRecord(context, 'assets', { workspaceId, id: input.sourceAssetId }),
        Promise.all(input.references.map((referenceId) => resolveReference(context, workspaceId, referenceId))),
    ]);
    if (source.kind === 'video') throw new DomainError('invalid_input', `sourceAssetId ${source.id} is a video`);

    const isRestUnchanged = input.isRestUnchanged && hasBrushMarks(marks);
    if (isRestUnchanged && (await isMaskEmpty(marks, getCropRectangle(source, aspect)))) {
        throw new DomainError('mask_empty', `marks cover no pixel of the ${aspect} crop`);
    }

    const childFields = { workspaceId, projectId: source.projectId, ownerId: context.userId };
    const jobIds = await submitRequest(
        context,
        {
            ...childFields,
            type: 'image',
            requestId,
            variantCount,
            inputAssetIds: [source.id],
            sourceImage: pickStoredImage(source),
            sourceScanId: source.sourceScanId,
            // A render and its version share one id.
            parentVersionId: source.kind === 'render' ? source.id : null,
            prompt,
            aspect,
            durationSeconds: null,
            requiredUseTypes: getRequiredUseTypes('image', [source]),
        },
        { ...childFields, id: requestId, marksJson: JSON.stringify(marks), isRestUnchanged, references },
    );
    return { jobIds };
};
