import { useEffect, useRef } from 'react';

import type { CurrentWorkspace } from '@/context/workspace';
import { DomainError } from '@/domain/errors/DomainError';
import { showErrorToast } from '@/util/toasts';

/** Tells the user why another workspace has opened when their membership of the previous one has ended. */
export const useMembershipEndToast = (workspace: CurrentWorkspace | undefined): void => {
    const previousIdRef = useRef<string>(null);

    useEffect(() => {
        if (workspace === undefined) return;
        const previousId = previousIdRef.current;
        previousIdRef.current = workspace.workspaceId;
        if (previousId === null || workspace.memberships.some(({ workspaceId }) => workspaceId === previousId)) return;
        showErrorToast(new DomainError('membership_ended', `membership of workspace ${previousId} has ended`));
    }, [workspace]);
};
