import { getOpenInvitationsQuery } from '@/api/queries/invitationQueries';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Invitation } from '@/domain/records/invitation';

import type { QueryResult } from '../live/types';
import { useLiveList } from '../live/useLiveList';

/** Only an admin may read invitations. */
export const useOpenInvitationsQuery = (): QueryResult<Invitation[]> =>
    useLiveList(getOpenInvitationsQuery(useCurrentWorkspace().workspaceId));
