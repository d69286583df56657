import { FirebaseError } from 'firebase/app';
import {
    browserPopupRedirectResolver,
    GoogleAuthProvider,
    OAuthProvider,
    reauthenticateWithPopup,
    revokeAccessToken,
    signInWithPopup,
    type Auth,
    type AuthProvider,
} from 'firebase/auth';

import { getCurrentUser } from '@/api/queries/getCurrentUser';
import { SIGN_IN_PROVIDER_IDS, SIGN_IN_PROVIDERS, type SignInProvider } from '@/domain/signIn';
import { findSetting } from '@/services/settings';
import type { PlatformSignIn } from '@/services/signIn/types';

const CANCEL_CODES = ['auth/popup-closed-by-user', 'auth/cancelled-popup-request', 'auth/user-cancelled'];

const ignoreCancellation = (error: unknown): null => {
    if (error instanceof FirebaseError && CANCEL_CODES.includes(error.code)) return null;
    throw error;
};

const createAuthProvider = (provider: SignInProvider): AuthProvider => {
    if (provider === 'google') return new GoogleAuthProvider().setCustomParameters({ prompt: 'select_account' });
    const appleProvider = new OAuthProvider(SIGN_IN_PROVIDER_IDS.apple);
    appleProvider.addScope('email');
    appleProvider.addScope('name');
    return appleProvider;
};

/** Uses Firebase's own pop-up, which handles state and nonce and stores the name. */
export const createBrowserPlatformSignIn = (auth: Auth): PlatformSignIn => {
    const configuredNames = findSetting('LINTEL_WEB_SIGN_IN_PROVIDERS')?.split(/\s*,\s*/) ?? [];
    return {
        providers: SIGN_IN_PROVIDERS.filter((provider) => configuredNames.includes(provider)),
        signIn: async (provider) => {
            await signInWithPopup(auth, createAuthProvider(provider), browserPopupRedirectResolver).catch(
                ignoreCancellation,
            );
        },
        reauthenticateForDeletion: async (provider) => {
            const result = await reauthenticateWithPopup(
                await getCurrentUser(auth),
                createAuthProvider(provider),
                browserPopupRedirectResolver,
            ).catch(ignoreCancellation);
            if (result === null) return false;

            const accessToken = OAuthProvider.credentialFromResult(result)?.accessToken;
            if (provider === 'apple' && accessToken) await revokeAccessToken(auth, accessToken);
            return true;
        },
    };
};
