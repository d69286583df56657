import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { exportJWK, generateKeyPair, SignJWT } from 'jose';

import { createGoogleVerifier } from '@/functions/src/billing/google/createGoogleVerifier';

const PACKAGE_NAME = 'app.lintel.test';
const ACCESS_TOKEN = 'test-access-token';
const PUSH_SERVICE_ACCOUNT = 'play-push@example.com';
const PURCHASES_PATH = `/applications/${PACKAGE_NAME}/purchases`;

/** A loopback mock of the Google Play Developer API and of the keys that sign Pub/Sub's push requests. */
export const startGooglePlay = async () => {
    const { publicKey, privateKey } = await generateKeyPair('RS256');
    const responses = new Map([['/certs', { status: 200, body: { keys: [await exportJWK(publicKey)] } }]]);

    const server = createServer(({ url, headers }, response) => {
        const isAuthorized = url === '/certs' || headers.authorization === `Bearer ${ACCESS_TOKEN}`;
        const { status, body = {} } = isAuthorized ? (responses.get(url) ?? { status: 400 }) : { status: 401 };
        response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const apiUrl = `http://127.0.0.1:${server.address().port}`;

    const config = {
        apiUrl,
        keySetUrl: `${apiUrl}/certs`,
        packageName: PACKAGE_NAME,
        pushServiceAccount: PUSH_SERVICE_ACCOUNT,
        getAccessToken: async () => ACCESS_TOKEN,
    };

    return {
        config,
        verifier: createGoogleVerifier(config),
        stop: () => server.close().closeAllConnections(),
        /** Records or replaces a purchase of 20 credits, and returns its token. */
        setPack: (buyer, { token = randomUUID(), status = 200, ...fields } = {}) => {
            const body = { purchaseState: 0, obfuscatedExternalAccountId: buyer.accountToken, ...fields };
            responses.set(`${PURCHASES_PATH}/products/credits_20/tokens/${token}`, { status, body });
            return token;
        },
        /** Records or replaces a subscription, and returns its token. */
        setSubscription: (buyer, { token = randomUUID(), orderId = randomUUID(), ...fields } = {}) => {
            const lineItem = {
                productId: 'practice_plan',
                expiryTime: new Date(Date.now() + 3_600_000).toISOString(),
                latestSuccessfulOrderId: orderId ?? undefined,
                autoRenewingPlan: { autoRenewEnabled: true },
            };
            const body = {
                subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
                startTime: '2020-01-01T00:00:00Z',
                externalAccountIdentifiers: { obfuscatedExternalAccountId: buyer.accountToken },
                lineItems: [lineItem],
                ...fields,
            };
            responses.set(`${PURCHASES_PATH}/subscriptionsv2/tokens/${token}`, { status: 200, body });
            return token;
        },
        buildNotification: async (fields, claims = {}) => {
            const notification = { packageName: PACKAGE_NAME, eventTimeMillis: String(Date.now()), ...fields };
            const idToken = await new SignJWT({
                iss: 'https://accounts.google.com',
                aud: PACKAGE_NAME,
                email: PUSH_SERVICE_ACCOUNT,
                email_verified: true,
                ...claims,
            })
                .setProtectedHeader({ alg: 'RS256' })
                .setExpirationTime('1h')
                .sign(privateKey);
            return {
                authorization: `Bearer ${idToken}`,
                body: { message: { data: Buffer.from(JSON.stringify(notification)).toString('base64') } },
            };
        },
    };
};
