import { useEffect, useRef } from 'react';

import type { CurrentWorkspace } from '@/context/workspace';
import { showInfoToast } from '@/util/toasts';

/** Tells the user why another workspace has opened. It is no error, since they may have left, on any device. */
export const useMembershipEndToast = (workspace: CurrentWorkspace | undefined): void => {
    const previousIdRef = useRef<string>(null);

    useEffect(() => {
        if (workspace === undefined) return;
        const previousId = previousIdRef.current;
        previousIdRef.current = workspace.workspaceId;
        if (previousId === null || workspace.memberships.some(({ workspaceId }) => workspaceId === previousId)) return;
        showInfoToast("You're no longer a member of that workspace.");
    }, [workspace]);
};
