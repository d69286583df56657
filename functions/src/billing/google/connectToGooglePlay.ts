import { GoogleAuth } from 'google-auth-library';

import type { GoogleConfig } from './createGoogleVerifier';

/** Google's real endpoints, reached as the service account that the functions run as. */
export const connectToGooglePlay = (): Pick<GoogleConfig, 'apiUrl' | 'keySetUrl' | 'getAccessToken'> => {
    const auth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
    return {
        apiUrl: 'https://androidpublisher.googleapis.com/androidpublisher/v3',
        keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
        getAccessToken: async () => {
            const accessToken = await auth.getAccessToken();
            if (!accessToken) throw new Error('the default service account returned no access token');
            return accessToken;
        },
    };
};
