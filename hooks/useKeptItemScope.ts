import type { KeptItemScope } from '@/api/keptItems/keptItemList';
import { useLiveQueryStore } from '@/context/liveQueries';
import { useCurrentWorkspace } from '@/context/workspace';

export const useKeptItemScope = (): KeptItemScope => ({
    ...useLiveQueryStore(),
    workspaceId: useCurrentWorkspace().workspaceId,
});
