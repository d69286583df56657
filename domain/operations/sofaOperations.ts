import { z } from 'zod';

import { idSchema } from '../records/fields';
import type { OperationDefinitions } from './definition';

export const SOFA_OPERATIONS = {
    deleteSofa: {
        permission: 'editContent',
        input: z.object({ workspaceId: idSchema, sofaId: idSchema }),
        output: z.null(),
    },
} satisfies OperationDefinitions;
