import { useNavigation, useRouter, type Href } from 'expo-router';

/**
 * Goes back, or to `fallbackHref` when the screen was opened from a link and has no history. Once the screen has lost
 * the focus it does nothing, so that a second tap or a late reply cannot close another screen.
 */
export const useGoBack = (fallbackHref: Href = '/'): (() => void) => {
    const router = useRouter();
    const navigation = useNavigation();

    return () => {
        if (!navigation.isFocused()) return;
        if (router.canGoBack()) router.back();
        else router.replace(fallbackHref);
    };
};
