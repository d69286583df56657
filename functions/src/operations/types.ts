import type { OperationInput, OperationName, OperationOutput } from '@/domain/operations/operations';
import type { DeviceClass } from '@/domain/permissions';

import type { Dependencies } from '../dependencies';

export type OperationContext = Dependencies & {
    userId: string;
    deviceClass: DeviceClass;
    /** When the user last presented a credential, from the verified ID token. */
    signedInAt?: number;
};

/** Runs after authentication, input validation and the role and device checks. */
export type OperationHandler<Name extends OperationName> = (
    context: OperationContext,
    input: OperationInput<Name>,
) => Promise<OperationOutput<Name>>;

export type OperationHandlers<Definitions> = {
    [Name in keyof Definitions & OperationName]: OperationHandler<Name>;
};
