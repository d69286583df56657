import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AuthProvider } from '@/context/auth';
import { ServicesContext } from '@/context/services';
import type { Services } from '@/services/types';
import { colors } from '@/theme/tokens';

// "always": offline, queries still read the device, and mutations fail with "Needs internet" instead of pausing.
const createQueryClient = (): QueryClient =>
    new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', retry: 1, refetchOnWindowFocus: false },
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });

const AppProviders = ({ services, children }: PropsWithChildren<{ services: Services }>): ReactNode => {
    const [queryClient] = useState(createQueryClient);
    return (
        <GestureHandlerRootView style={styles.root}>
            <ServicesContext value={services}>
                <QueryClientProvider client={queryClient}>
                    <AuthProvider>
                        <TrueSheetProvider>{children}</TrueSheetProvider>
                    </AuthProvider>
                </QueryClientProvider>
            </ServicesContext>
        </GestureHandlerRootView>
    );
};

export default AppProviders;

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
