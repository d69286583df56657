import { Fragment, type ReactNode } from 'react';

import { Stack } from 'expo-router';

import BackgroundSync from '@/components/shell/BackgroundSync';
import { useConfirmOverwrite } from '@/components/shell/useConfirmOverwrite';
import WorkspaceGate from '@/components/shell/WorkspaceGate';
import { useAuth } from '@/context/auth';
import { ConnectionProvider } from '@/context/connection';
import { LiveQueryProvider } from '@/context/liveQueries';
import { useOpenPendingLink } from '@/context/pendingLink';
import { useCurrentWorkspace } from '@/context/workspace';
import { usePurchaseWatcher } from '@/hooks/usePurchaseWatcher';
import { useUnconfirmedWrites } from '@/hooks/useUnconfirmedWrites';

// iOS 26 swipes back from anywhere by default, which competes with sliders and other sideways drags.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export const unstable_settings = { anchor: '(tabs)' };

/** Keyed by workspace, so that no screen or state survives a switch. */
const WorkspaceStack = (): ReactNode => {
    const { workspaceId } = useCurrentWorkspace();
    useOpenPendingLink();
    usePurchaseWatcher();
    useUnconfirmedWrites(useConfirmOverwrite());
    return (
        <Fragment key={workspaceId}>
            <Stack screenOptions={SCREEN_OPTIONS} />
            <BackgroundSync />
        </Fragment>
    );
};

const SignedInLayout = (): ReactNode => {
    const { userId } = useAuth();
    if (!userId) return null;

    return (
        <LiveQueryProvider key={userId} userId={userId}>
            <ConnectionProvider>
                <WorkspaceGate>
                    <WorkspaceStack />
                </WorkspaceGate>
            </ConnectionProvider>
        </LiveQueryProvider>
    );
};

export default SignedInLayout;
