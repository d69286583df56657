import { z } from 'zod';

import { idSchema } from '../records/fields';
import type { OperationDefinitions } from './definition';

export const CLIENT_OPERATIONS = {
    deleteClient: {
        permission: 'editContent',
        input: z.object({ workspaceId: idSchema, clientId: idSchema }),
        output: z.null(),
    },
    deleteOpportunity: {
        permission: 'editContent',
        input: z.object({ workspaceId: idSchema, opportunityId: idSchema }),
        output: z.null(),
    },
} satisfies OperationDefinitions;
