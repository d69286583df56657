import { useCurrentWorkspace } from '@/context/workspace';

import { useWorkspaceQuery } from './useWorkspaceQuery';

/** The open workspace's currency code. Undefined until it is known. */
export const useCurrency = (): string | undefined =>
    useWorkspaceQuery(useCurrentWorkspace().workspaceId).data?.currency;
