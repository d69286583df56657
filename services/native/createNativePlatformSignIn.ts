import { Platform } from 'react-native';

import { applicationId } from 'expo-application';
import type { Auth } from 'firebase/auth';

import { getSignInRedirectUrl } from '@/domain/signIn';

import { findSetting, getRequiredSetting } from '../settings';
import { authorizeWithApple } from '../signIn/authorizeWithApple';
import { authorizeWithGoogle } from '../signIn/authorizeWithGoogle';
import { createCredentialSignIn } from '../signIn/createCredentialSignIn';
import type { PlatformSignIn } from '../signIn/types';

export const createNativePlatformSignIn = (auth: Auth): PlatformSignIn => {
    const appRedirectUrl = getSignInRedirectUrl(applicationId ?? '');
    const clientId = findSetting(
        Platform.OS === 'ios' ? 'LINTEL_GOOGLE_IOS_CLIENT_ID' : 'LINTEL_GOOGLE_ANDROID_CLIENT_ID',
    );
    const servicesId = findSetting('LINTEL_APPLE_SERVICES_ID');
    const apple =
        servicesId === null ? null : { auth, servicesId, relayUrl: getRequiredSetting('LINTEL_APPLE_RELAY_URL') };

    return createCredentialSignIn(auth, {
        apple: apple === null ? null : () => authorizeWithApple({ ...apple, appRedirectUrl }),
        google: clientId === null ? null : () => authorizeWithGoogle({ clientId, appRedirectUrl }),
    });
};
