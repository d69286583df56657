import { exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { GoogleAuthProvider } from 'firebase/auth';

import type { Authorization } from './createCredentialSignIn';
import { requestAuthorization } from './requestAuthorization';

const AUTHORIZATION_ENDPOINT = 'https://accounts.google.com/o/oauth2/v2/auth';
const TOKEN_ENDPOINT = 'https://oauth2.googleapis.com/token';

type GoogleOptions = { clientId: string; appRedirectUrl: string };

/** The authorization code flow with PKCE. A native client has no secret. */
export const authorizeWithGoogle = async ({
    clientId,
    appRedirectUrl,
}: GoogleOptions): Promise<Authorization | null> => {
    const client = { clientId, redirectUri: appRedirectUrl };
    const response = await requestAuthorization({
        ...client,
        appRedirectUrl,
        authorizationEndpoint: AUTHORIZATION_ENDPOINT,
        scopes: ['openid', 'email', 'profile'],
        prompt: Prompt.SelectAccount,
    });
    if (response === null) return null;

    const { idToken } = await exchangeCodeAsync(
        { ...client, code: response.code, extraParams: { code_verifier: response.codeVerifier ?? '' } },
        { tokenEndpoint: TOKEN_ENDPOINT },
    );
    return { credential: GoogleAuthProvider.credential(idToken) };
};
