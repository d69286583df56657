import type { z } from 'zod';

import type { Permission } from '../permissions';

/** An operation on the caller's own account needs no permission; any other names the workspace to check it in. */
export type OperationDefinition =
    | { permission: null; input: z.ZodType; output: z.ZodType }
    | { permission: Permission; input: z.ZodType<{ workspaceId: string }>; output: z.ZodType };

export type OperationDefinitions = Record<string, OperationDefinition>;
