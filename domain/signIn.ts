export type SignInProvider = 'apple' | 'google';

export const SIGN_IN_PROVIDERS: SignInProvider[] = ['apple', 'google'];

export const SIGN_IN_PROVIDER_NAMES: Record<SignInProvider, string> = { apple: 'Apple', google: 'Google' };

/** Firebase's id for each provider. */
export const SIGN_IN_PROVIDER_IDS: Record<SignInProvider, string> = { apple: 'apple.com', google: 'google.com' };

const REDIRECT_PATH = 'oauthredirect';

/** Where a provider returns to the app. Google requires the single slash. */
export const getSignInRedirectUrl = (applicationId: string): string => `${applicationId}:/${REDIRECT_PATH}`;

export const isSignInRedirect = (url: string): boolean =>
    new RegExp(`^([\\w.+-]+:)?/+${REDIRECT_PATH}([?#]|$)`).test(url);
