import { DEV_PROJECT_ID } from '@/dev/stack/addresses';
import { getStackAddress } from '@/dev/stack/environment';

const callEndpoint = (functionName, request = {}) => {
    const { host, ports } = getStackAddress();
    const url = `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/us-central1/${functionName}`;
    return fetch(url, { method: 'POST', redirect: 'manual', ...request });
};

test.each(['receiveAppStoreNotification', 'receiveGooglePlayNotification'])(
    '%s answers 400 to an unverified notification',
    async (functionName) => {
        expect((await callEndpoint(functionName)).status).toBe(400);
    },
);

test("relays Apple's sign-in response, and no other field, to the fixed app URL", async () => {
    const body = new URLSearchParams({ state: 'a&b', code: 'c', id_token: 't', redirect_uri: 'other:/path' });

    const response = await callEndpoint('relayAppleSignIn', { body });

    expect(response.status).toBe(303);
    expect(response.headers.get('location')).toBe('app.lintel.dev:/oauthredirect?state=a%26b&code=c&id_token=t');
});

test('does not relay a request without state', async () => {
    expect((await callEndpoint('relayAppleSignIn', { body: new URLSearchParams({ code: 'c' }) })).status).toBe(400);
});
