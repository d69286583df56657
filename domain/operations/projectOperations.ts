import { z } from 'zod';

import { idSchema } from '../records/fields';
import { storageKeySchema } from '../storageKeys';
import type { OperationDefinitions } from './definition';

const projectInput = z.object({ workspaceId: idSchema, projectId: idSchema });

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
} satisfies OperationDefinitions;
