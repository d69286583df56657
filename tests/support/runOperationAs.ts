import { executeOperation } from '@/functions/src/operations/executeOperation';

/** Runs an operation through the server's whole wrapper, in `user`'s workspace unless `input` names another. */
export const runOperationAs = (
    user,
    operation,
    input = {},
    { deviceClass = 'tablet', signedInAt, ...dependencies } = {},
) =>
    executeOperation(
        { ...user.backend, ...dependencies },
        {
            userId: user.userId,
            signedInAt,
            data: { operation, deviceClass, input: { workspaceId: user.workspaceId, ...input } },
        },
    );
