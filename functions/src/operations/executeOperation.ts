import { z } from 'zod';

import { DomainError } from '@/domain/errors/DomainError';
import type { OperationDefinition } from '@/domain/operations/definition';
import { OPERATIONS, type OperationName } from '@/domain/operations/operations';
import { deviceClassSchema } from '@/domain/permissions';
import { idSchema } from '@/domain/records/fields';

import type { Dependencies } from '../dependencies';
import { assertPermission } from './access';
import { HANDLERS } from './handlers';
import type { OperationContext } from './types';

type UntypedHandler = (context: OperationContext, input: unknown) => Promise<unknown>;

const requestSchema = z.object({
    operation: z.enum(Object.keys(OPERATIONS) as OperationName[]),
    deviceClass: deviceClassSchema,
    input: z.unknown(),
});

const workspaceInputSchema = z.object({ workspaceId: idSchema });

const parseInput = <Output>(schema: z.ZodType<Output>, value: unknown): Output => {
    const result = schema.safeParse(value);
    if (!result.success) throw new DomainError('invalid_input', z.prettifyError(result.error));
    return result.data;
};

/** The checks that every operation shares: authentication, input, role and device class. */
export const executeOperation = async (
    dependencies: Dependencies,
    { userId, signedInAt, data }: { userId: string | undefined; signedInAt?: number; data: unknown },
): Promise<unknown> => {
    if (userId === undefined) throw new DomainError('unauthenticated', 'request has no authenticated user');

    const { operation, deviceClass, input } = parseInput(requestSchema, data);
    const definition = OPERATIONS[operation] as OperationDefinition;
    const handleOperation = HANDLERS[operation] as UntypedHandler;
    const context = { ...dependencies, userId, signedInAt, deviceClass };

    if (definition.permission !== null) {
        const { workspaceId } = parseInput(workspaceInputSchema, input);
        await assertPermission(context, { workspaceId, permission: definition.permission });
    }
    return handleOperation(context, parseInput<unknown>(definition.input, input));
};
