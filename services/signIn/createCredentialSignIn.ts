import { reauthenticateWithCredential, signInWithCredential, type AuthCredential, type Auth } from 'firebase/auth';

import { getCurrentUser } from '@/api/queries/getCurrentUser';
import { DomainError } from '@/domain/errors/DomainError';
import { SIGN_IN_PROVIDERS, type SignInProvider } from '@/domain/signIn';

import type { PlatformSignIn } from './types';

export type Authorization = {
    credential: AuthCredential;
    name?: string;
    /** Withdraws the authorization at the provider. Needs a signed-in user. */
    revoke?: () => Promise<void>;
};

/** Shows the provider's sign-in page. Resolves to null when the user cancels. */
type Authorize = () => Promise<Authorization | null>;

/** `authorizers` is null for a provider that is not configured. */
export const createCredentialSignIn = (
    auth: Auth,
    authorizers: Record<SignInProvider, Authorize | null>,
): PlatformSignIn => {
    const authorizeWith = async (provider: SignInProvider): Promise<Authorization | null> => {
        const authorize = authorizers[provider];
        if (authorize === null) throw new DomainError('provider_failed', `provider ${provider} is not configured`);
        return authorize();
    };

    return {
        providers: SIGN_IN_PROVIDERS.filter((provider) => authorizers[provider] !== null),
        signIn: async (provider, onName) => {
            const authorization = await authorizeWith(provider);
            if (authorization === null) return;
            if (authorization.name) onName(authorization.name);
            await signInWithCredential(auth, authorization.credential);
        },
        reauthenticateForDeletion: async (provider) => {
            const authorization = await authorizeWith(provider);
            if (authorization === null) return false;
            await reauthenticateWithCredential(await getCurrentUser(auth), authorization.credential);
            await authorization.revoke?.();
            return true;
        },
    };
};
