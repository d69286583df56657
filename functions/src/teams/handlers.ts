import type { TEAM_OPERATIONS } from '@/domain/operations/teamOperations';

import type { OperationHandlers } from '../operations/types';
import { changeCurrency } from './changeCurrency';
import { changeMemberRole } from './changeMemberRole';
import { createWorkspace } from './createWorkspace';
import { createInvitation, revokeInvitation } from './manageInvitations';
import { redeemInvitation } from './redeemInvitation';
import { leaveWorkspace, removeMember } from './removeMember';

export const TEAM_HANDLERS: OperationHandlers<typeof TEAM_OPERATIONS> = {
    changeCurrency,
    changeMemberRole,
    createInvitation,
    createWorkspace,
    leaveWorkspace,
    redeemInvitation,
    removeMember,
    revokeInvitation,
};
