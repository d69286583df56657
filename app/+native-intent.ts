import { isSignInRedirect } from '@/domain/signIn';

/**
 * Android hands a sign-in redirect to the router as well as to expo-auth-session. It is no route, so the open screen
 * stays, and an app that the redirect has started opens as usual.
 */
export const redirectSystemPath = ({ path, initial }: { path: string; initial: boolean }): string | null => {
    if (!isSignInRedirect(path)) return path;
    return initial ? '/' : null;
};
