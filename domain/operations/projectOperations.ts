import { z } from 'zod';

import { idSchema } from '../records/fields';
import { storageKeySchema } from '../storageKeys';
import type { OperationDefinitions } from './definition';

const workspaceInput = z.object({ workspaceId: idSchema });
const projectInput = workspaceInput.extend({ projectId: idSchema });

export const PROJECT_OPERATIONS = {
    addPhoto: {
        permission: 'editContent',
        input: projectInput.extend({
            assetId: idSchema,
            uploadKey: storageKeySchema,
            sourceScanId: idSchema.nullable(),
        }),
        output: z.null(),
    },
    deletePhoto: { permission: 'editContent', input: workspaceInput.extend({ assetId: idSchema }), output: z.null() },
    deleteVideo: { permission: 'editContent', input: workspaceInput.extend({ assetId: idSchema }), output: z.null() },
    /** With a null `assetId`, the cover follows the latest version again. */
    setProjectCover: {
        permission: 'editContent',
        input: projectInput.extend({ assetId: idSchema.nullable() }),
        output: z.null(),
    },
    restoreVersion: {
        permission: 'editContent',
        input: workspaceInput.extend({ versionId: idSchema, newVersionId: idSchema }),
        output: z.object({ number: z.int() }),
    },
    /** With a null `otherVersionId`, the version is set beside its "Before" image. */
    createComparisonImage: {
        permission: 'view',
        input: workspaceInput.extend({ versionId: idSchema, otherVersionId: idSchema.nullable() }),
        output: z.object({ storageKey: z.string() }),
    },
    /** Counts the photos, renders, videos, scans and sofas that deleting the project would remove. */
    countProjectItems: {
        permission: 'editContent',
        input: projectInput,
        output: z.object({ itemCount: z.int(), teammateItemCount: z.int() }),
    },
    deleteProject: { permission: 'editContent', input: projectInput, output: z.null() },
} satisfies OperationDefinitions;
