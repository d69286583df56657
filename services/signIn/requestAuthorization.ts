import { AuthRequest, type AuthRequestConfig } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import { DomainError } from '@/domain/errors/DomainError';

/** What Google and Apple answer when the user declines on their page. */
const CANCEL_ERRORS = ['access_denied', 'user_cancelled_authorize'];

type AuthorizationOptions = AuthRequestConfig & {
    authorizationEndpoint: string;
    /** The URL that ends the browser session. It differs from `redirectUri` when a relay is in between. */
    appRedirectUrl: string;
};

type AuthorizationResponse = { code: string; codeVerifier: string | undefined; params: Record<string, string> };

/** Runs an OAuth authorization request in the system browser and checks its `state`. Null means canceled. */
export const requestAuthorization = async ({
    authorizationEndpoint,
    appRedirectUrl,
    ...config
}: AuthorizationOptions): Promise<AuthorizationResponse | null> => {
    const request = new AuthRequest({ ...config, state: randomUUID() });
    // Apple expects the spaces between scopes as %20. A literal plus sign is already escaped.
    const url = (await request.makeAuthUrlAsync({ authorizationEndpoint })).replaceAll('+', '%20');
    const session = await openAuthSessionAsync(url, appRedirectUrl);
    if (session.type !== 'success') return null;

    const result = request.parseReturnUrl(session.url);
    if (result.type === 'success' && result.params.code) {
        return { code: result.params.code, codeVerifier: request.codeVerifier, params: result.params };
    }
    const errorCode = (result.type === 'error' && result.error?.code) || 'missing_code';
    if (CANCEL_ERRORS.includes(errorCode)) return null;
    throw new DomainError('provider_failed', `${authorizationEndpoint} answered with error ${errorCode}`);
};
