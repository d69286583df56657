import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { authorizeWithApple } from '@/services/signIn/authorizeWithApple';
import { authorizeWithGoogle } from '@/services/signIn/authorizeWithGoogle';

jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => {
    const nodeCrypto = jest.requireActual('node:crypto');
    return {
        ...jest.requireActual('expo-crypto'),
        randomUUID: nodeCrypto.randomUUID,
        getRandomValues: (bytes) => nodeCrypto.randomFillSync(bytes),
        digestStringAsync: async (_algorithm, text, { encoding = 'hex' } = {}) =>
            nodeCrypto.createHash('sha256').update(text).digest(encoding),
    };
});

const APP_REDIRECT_URL = 'app.lintel:/oauthredirect';
const GOOGLE_OPTIONS = { clientId: 'google-client', appRedirectUrl: APP_REDIRECT_URL };
const APPLE_OPTIONS = {
    servicesId: 'app.lintel.signin',
    relayUrl: 'https://relay.invalid/apple',
    appRedirectUrl: APP_REDIRECT_URL,
    auth: {
        config: { apiScheme: 'https', apiHost: 'auth.invalid', apiKey: 'key' },
        authStateReady: async () => {},
        currentUser: { getIdToken: async () => 'firebase-token' },
    },
};

const hashText = (text, encoding) => createHash('sha256').update(text).digest(encoding);
const getRequestParams = () => Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);

/** The provider's page answers with `params`, and echoes the request's state unless `params` has one. */
const answerWith = (params) =>
    openAuthSessionAsync.mockImplementation(async (_url, redirectUrl) => ({
        type: 'success',
        url: `${redirectUrl}?${new URLSearchParams({ state: getRequestParams().state, ...params })}`,
    }));

// Replaced in every test, so that no request leaves the process.
beforeEach(() => {
    const headers = { 'Content-Type': 'application/json' };
    const body = JSON.stringify({ access_token: 'access', id_token: 'google-token' });
    jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response(body, { headers }));
});

afterEach(() => jest.restoreAllMocks());

test("exchanges Google's code with the verifier of the PKCE challenge", async () => {
    answerWith({ code: 'google-code' });

    const { credential } = await authorizeWithGoogle(GOOGLE_OPTIONS);

    const exchange = new URLSearchParams(fetch.mock.lastCall[1].body);
    expect(exchange.get('code')).toBe('google-code');
    expect(hashText(exchange.get('code_verifier'), 'base64url')).toBe(getRequestParams().code_challenge);
    expect(credential.toJSON()).toMatchObject({ providerId: 'google.com', idToken: 'google-token' });
});

test("gives Apple the nonce's hash and Firebase the nonce", async () => {
    answerWith({ code: 'apple-code', id_token: 'apple-token' });

    const { credential } = await authorizeWithApple(APPLE_OPTIONS);

    expect(credential.toJSON()).toMatchObject({ providerId: 'apple.com', idToken: 'apple-token' });
    expect(getRequestParams()).toMatchObject({
        nonce: hashText(credential.toJSON().nonce, 'hex'),
        redirect_uri: APPLE_OPTIONS.relayUrl,
        response_mode: 'form_post',
    });
});

test("reads the name from Apple's first authorization", async () => {
    const user = JSON.stringify({ name: { firstName: 'Inès', lastName: 'Laurent' } });
    answerWith({ code: 'apple-code', id_token: 'apple-token', user });

    expect(await authorizeWithApple(APPLE_OPTIONS)).toMatchObject({ name: 'Inès Laurent' });
});

test("revokes Apple's authorization by its code", async () => {
    answerWith({ code: 'apple-code', id_token: 'apple-token' });

    await (await authorizeWithApple(APPLE_OPTIONS)).revoke();

    const [url, { body }] = fetch.mock.lastCall;
    expect(url).toBe('https://auth.invalid/v2/accounts:revokeToken?key=key');
    expect(JSON.parse(body)).toMatchObject({ tokenType: 'CODE', token: 'apple-code', idToken: 'firebase-token' });
});

describe.each([
    ['Google', () => authorizeWithGoogle(GOOGLE_OPTIONS), 'access_denied'],
    ['Apple', () => authorizeWithApple(APPLE_OPTIONS), 'user_cancelled_authorize'],
])('%s', (_name, authorize, cancelError) => {
    test('refuses an answer with another state', async () => {
        answerWith({ code: 'code', id_token: 'token', state: 'other' });

        await expect(authorize()).rejects.toThrow('state_mismatch');
    });

    test('resolves to null when the user declines', async () => {
        answerWith({ error: cancelError });

        expect(await authorize()).toBeNull();
    });

    test('resolves to null when the user closes the browser', async () => {
        openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

        expect(await authorize()).toBeNull();
    });
});
