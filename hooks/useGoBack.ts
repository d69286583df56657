import { useRouter, type Href } from 'expo-router';

/** Goes back, or to `fallbackHref` when the screen was opened from a link and has no history. */
export const useGoBack = (fallbackHref: Href = '/'): (() => void) => {
    const router = useRouter();
    return () => (router.canGoBack() ? router.back() : router.replace(fallbackHref));
};
