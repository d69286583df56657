import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import ActionButton from '@/components/primitives/ActionButton';
import { useIsOffline } from '@/context/connection';
import { WorkspaceContext } from '@/context/workspace';
import { useSignOut } from '@/hooks/mutations/useSignOut';
import { useCurrentWorkspaceQuery } from '@/hooks/queries/useCurrentWorkspaceQuery';
import { colors, spacing } from '@/theme/tokens';

import LintelLogo from './LintelLogo';
import QueryStateView from './QueryStateView';

/** Renders `children` once a workspace is open. */
const WorkspaceGate = ({ children }: PropsWithChildren): ReactNode => {
    const result = useCurrentWorkspaceQuery();
    const isOffline = useIsOffline();
    const signOut = useSignOut();
    if (result.data !== undefined) return <WorkspaceContext value={result.data}>{children}</WorkspaceContext>;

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

export default WorkspaceGate;

const styles = StyleSheet.create({
    screen: { flex: 1, paddingVertical: spacing.xxl * 2 },
    loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
});
