import { attempt } from 'es-toolkit';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { OAuthProvider, type Auth } from 'firebase/auth';
import { z } from 'zod';

import { getCurrentUser } from '@/api/queries/getCurrentUser';
import { DomainError } from '@/domain/errors/DomainError';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { SIGN_IN_PROVIDER_IDS } from '@/domain/signIn';

import type { Authorization } from './createCredentialSignIn';
import { requestAuthorization } from './requestAuthorization';

const AUTHORIZATION_ENDPOINT = 'https://appleid.apple.com/auth/authorize';

type AppleOptions = { auth: Auth; servicesId: string; relayUrl: string; appRedirectUrl: string };

const userSchema = z.object({ name: z.object({ firstName: z.string(), lastName: z.string() }).partial() });

/** Apple sends the name once, with the first authorization, and never inside the token. */
const parseName = (userJson = ''): string | undefined => {
    const [, user] = attempt(() => userSchema.parse(JSON.parse(userJson)));
    return user ? [user.name.firstName, user.name.lastName].join(' ').trim().slice(0, MAX_NAME_LENGTH) : undefined;
};

/** The SDK's `revokeAccessToken` takes only an access token. Its REST endpoint also takes the authorization code. */
const revokeAuthorizationCode = async ({ auth, relayUrl }: AppleOptions, code: string): Promise<void> => {
    const { apiScheme, apiHost, apiKey } = auth.config;
    const response = await fetch(`${apiScheme}://${apiHost}/v2/accounts:revokeToken?key=${apiKey}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({
            providerId: SIGN_IN_PROVIDER_IDS.apple,
            tokenType: 'CODE',
            token: code,
            redirectUri: relayUrl,
            idToken: await (await getCurrentUser(auth)).getIdToken(),
        }),
    });
    if (!response.ok)
        throw new DomainError('provider_failed', `accounts:revokeToken returned status ${response.status}`);
};

/** Apple's web flow, which has no PKCE. The token carries the nonce's hash, so it is useless without `rawNonce`. */
export const authorizeWithApple = async (options: AppleOptions): Promise<Authorization | null> => {
    const rawNonce = randomUUID();
    const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
    const response = await requestAuthorization({
        authorizationEndpoint: AUTHORIZATION_ENDPOINT,
        appRedirectUrl: options.appRedirectUrl,
        clientId: options.servicesId,
        redirectUri: options.relayUrl,
        responseType: 'code id_token',
        scopes: ['name', 'email'],
        usePKCE: false,
        extraParams: { response_mode: 'form_post', nonce },
    });
    if (response === null) return null;

    const { code, params } = response;
    return {
        credential: new OAuthProvider(SIGN_IN_PROVIDER_IDS.apple).credential({ idToken: params.id_token, rawNonce }),
        name: parseName(params.user),
        revoke: () => revokeAuthorizationCode(options, code),
    };
};
