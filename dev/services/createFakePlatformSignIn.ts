import { OAuthProvider, type Auth } from 'firebase/auth';
import { z } from 'zod';

import { SIGN_IN_PROVIDER_IDS, type SignInProvider } from '@/domain/signIn';
import { createCredentialSignIn, type Authorization } from '@/services/signIn/createCredentialSignIn';
import type { PlatformSignIn } from '@/services/signIn/types';

import { SEED_ACCOUNTS } from '../seed/accounts';

/** `conflict` presents an email that already has a password account. */
export const fakeSignInOutcomeSchema = z.enum(['authorized', 'canceled', 'failed', 'conflict']);

type FakeSignInOutcome = z.infer<typeof fakeSignInOutcomeSchema>;

type FakeSignInOptions = { outcome?: FakeSignInOutcome; email?: string };

const FAKE_USER_NAME = 'Noor Haddad';

/** Signs in with an unsigned token, which only the Auth emulator accepts. */
export const createFakePlatformSignIn = (
    auth: Auth,
    { outcome = 'authorized', email }: FakeSignInOptions = {},
): PlatformSignIn => {
    const authorizeWith = async (provider: SignInProvider): Promise<Authorization | null> => {
        if (outcome === 'canceled') return null;
        if (outcome === 'failed') throw new Error(`the fake provider ${provider} refused the request`);

        const isConflict = outcome === 'conflict';
        const accountEmail = email ?? (isConflict ? SEED_ACCOUNTS.admin.email : `noor.${provider}@example.com`);
        const idToken = JSON.stringify({ sub: accountEmail, email: accountEmail, email_verified: !isConflict });
        const credential = new OAuthProvider(SIGN_IN_PROVIDER_IDS[provider]).credential({ idToken });
        return { credential, name: FAKE_USER_NAME };
    };
    return createCredentialSignIn(auth, { apple: () => authorizeWith('apple'), google: () => authorizeWith('google') });
};
