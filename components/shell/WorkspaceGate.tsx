import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import ActionButton from '@/components/primitives/ActionButton';
import { useIsOffline } from '@/context/connection';
import { WorkspaceContext, type CurrentWorkspace } from '@/context/workspace';
import type { QueryResult } from '@/hooks/live/types';
import { useSignOut } from '@/hooks/mutations/useSignOut';
import { useCurrentWorkspaceQuery } from '@/hooks/queries/useCurrentWorkspaceQuery';
import { useMembershipEndToast } from '@/hooks/useMembershipEndToast';
import { useResetOnWorkspaceChange } from '@/hooks/useResetOnWorkspaceChange';
import { colors, spacing } from '@/theme/tokens';

import LintelLogo from './LintelLogo';
import QueryStateView from './QueryStateView';
import SheetHost from './SheetHost';

const NoWorkspaceView = ({ result }: { result: QueryResult<CurrentWorkspace> }): ReactNode => {
    const isOffline = useIsOffline();
    const signOut = useSignOut();

    return (
        <View style={styles.screen}>
            <QueryStateView
                result={result}
                skeleton={
                    <View style={styles.loading}>
                        <LintelLogo isLarge />
                        <ActivityIndicator color={colors.textSecondary} />
                    </View>
                }
            />
            {(isOffline || result.error !== null) && (
                <ActionButton label="Sign out" variant="link" onPress={signOut.mutate} />
            )}
        </View>
    );
};

/** Renders `children` while a workspace is open. When it changes, its sheets close and the app returns to Projects. */
const WorkspaceGate = ({ children }: PropsWithChildren): ReactNode => {
    const result = useCurrentWorkspaceQuery();
    const workspaceId = result.data?.workspaceId;
    useResetOnWorkspaceChange(workspaceId);
    useMembershipEndToast(result.data);

    return (
        <WorkspaceContext value={result.data}>
            <SheetHost workspaceId={workspaceId}>
                {result.data ? children : <NoWorkspaceView result={result} />}
            </SheetHost>
        </WorkspaceContext>
    );
};

export default WorkspaceGate;

const styles = StyleSheet.create({
    screen: { flex: 1, paddingVertical: spacing.xxl * 2 },
    loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
