import { EmailAuthProvider } from 'firebase/auth';

import { SIGN_IN_PROVIDER_IDS, type SignInProvider } from '@/domain/signIn';
import type { Services } from '@/services/types';

import { getCurrentUser } from './getCurrentUser';

/** The provider that confirms an account's deletion, or null for the password. Apple comes first, to be revoked. */
export const findReauthenticationProvider = async ({
    firebase,
    platformSignIn,
}: Services): Promise<SignInProvider | null> => {
    const linkedIds = (await getCurrentUser(firebase.auth)).providerData.map(({ providerId }) => providerId);
    const providers = platformSignIn.providers.filter((provider) => linkedIds.includes(SIGN_IN_PROVIDER_IDS[provider]));

    if (providers.includes('apple')) return 'apple';
    return linkedIds.includes(EmailAuthProvider.PROVIDER_ID) ? null : (providers[0] ?? null);
};
