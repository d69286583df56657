import { useEffect, useRef } from 'react';

import { useNavigation, useRoute, type NativeStackNavigationProp } from 'expo-router';

/**
 * Returns to Projects when another workspace opens. Remounting the navigator is not enough, because its parent route
 * holds the history. `workspaceId` is undefined while no workspace is open.
 */
export const useResetOnWorkspaceChange = (workspaceId: string | undefined): void => {
    const navigation = useNavigation<NativeStackNavigationProp<Record<string, undefined>>>();
    const { key, name } = useRoute();
    const lastWorkspaceIdRef = useRef(workspaceId);

    useEffect(() => {
        if (workspaceId === undefined) return;
        const hasChanged = lastWorkspaceIdRef.current !== undefined && lastWorkspaceIdRef.current !== workspaceId;
        lastWorkspaceIdRef.current = workspaceId;
        // Keeping the route's key keeps the signed-in layout mounted.
        if (hasChanged) navigation.reset({ routes: [{ key, name, state: { routes: [{ name: '(tabs)' }] } }] });
    }, [workspaceId, navigation, key, name]);
};
