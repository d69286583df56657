import { DomainError } from '@/domain/errors/DomainError';
import type { SignInProvider } from '@/domain/signIn';
import type { Services } from '@/services/types';

import { convertFirebaseError } from '../convertFirebaseError';

/** Firebase reports a refused token like a wrong password, whose message would mislead here. */
const throwProviderError = (error: unknown): never => {
    const converted = convertFirebaseError(error);
    if (converted.code !== 'wrong_credentials' && converted.code !== 'unknown') throw converted;
    throw new DomainError('provider_failed', converted.message, { cause: error });
};

export const signInWithProvider = (
    { platformSignIn }: Services,
    provider: SignInProvider,
    onName: (name: string) => void,
): Promise<void> => platformSignIn.signIn(provider, onName).catch(throwProviderError);

/** Resolves to false when the user cancels. */
export const reauthenticateWithProvider = ({ platformSignIn }: Services, provider: SignInProvider): Promise<boolean> =>
    platformSignIn.reauthenticateForDeletion(provider).catch(throwProviderError);
