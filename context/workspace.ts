import type { Actor } from '@/domain/permissions';
import type { Membership } from '@/domain/records/membership';
import type { UserProfile } from '@/domain/records/user';

import { createRequiredContext } from './createRequiredContext';

/** The signed-in user in the open workspace. It is also the `Actor` that permission functions take. */
export type CurrentWorkspace = Actor & {
    workspaceId: string;
    profile: UserProfile;
    memberships: Membership[];
    /** A workspace that is not in `memberships` yet opens as soon as its membership arrives. */
    switchWorkspace: (workspaceId: string) => void;
};

export const [WorkspaceContext, useCurrentWorkspace] = createRequiredContext<CurrentWorkspace>('WorkspaceContext');
