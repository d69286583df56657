import { onRequest, type HttpsFunction } from 'firebase-functions/v2/https';
import { z } from 'zod';

import { getSignInRedirectUrl } from '@/domain/signIn';

import type { Dependencies } from '../dependencies';

const responseSchema = z.object({
    state: z.string(),
    code: z.string().exactOptional(),
    id_token: z.string().exactOptional(),
    user: z.string().exactOptional(),
    error: z.string().exactOptional(),
});

/**
 * Apple posts its answer to an HTTPS address and cannot redirect to an app. This passes the answer on to one fixed app
 * URL. It trusts nothing in it: the app checks `state`, and Firebase checks the token and its nonce.
 */
export const createAppleSignInRelay = (getDependencies: () => Dependencies): HttpsFunction =>
    onRequest((request, response) => {
        const { data: fields } = responseSchema.safeParse(request.body);
        if (request.method !== 'POST' || fields === undefined) {
            response.status(400).type('text').send('Go back to Lintel and sign in again.');
            return;
        }
        const redirectUrl = getSignInRedirectUrl(getDependencies().applicationId);
        response.set('Cache-Control', 'no-store').redirect(303, `${redirectUrl}?${new URLSearchParams(fields)}`);
    });
