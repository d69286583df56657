import { useEffect, type ReactNode } from 'react';

import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';

import ToastHost from '@/components/shell/ToastHost';
import { useAuth } from '@/context/auth';
import { PendingLinkProvider } from '@/context/pendingLink';
import { FONT_SOURCES } from '@/theme/fonts';
import { colors } from '@/theme/tokens';

export { default as ErrorBoundary } from '@/components/shell/CrashScreen';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

void preventAutoHideAsync();

const RootNavigator = (): ReactNode => {
    const { userId } = useAuth();
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    const isReady = userId !== undefined && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        if (isReady) hideSplashScreen();
    }, [isReady]);
    if (!isReady) return null;

    return (
        <ThemeProvider value={NAVIGATION_THEME}>
            <StatusBar style="light" />
            <PendingLinkProvider>
                <Stack screenOptions={{ headerShown: false }}>
                    <Stack.Protected guard={userId !== null}>
                        <Stack.Screen name="(app)" />
                    </Stack.Protected>
                    <Stack.Protected guard={userId === null}>
                        <Stack.Screen name="sign-in" />
                        <Stack.Screen name="create-account" />
                        <Stack.Screen name="reset-password" />
                    </Stack.Protected>
                </Stack>
            </PendingLinkProvider>
            <ToastHost />
        </ThemeProvider>
    );
};

export default RootNavigator;
