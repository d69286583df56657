import { z } from 'zod';

import { currencyFormSchema, joinWorkspaceFormSchema, workspaceFormSchema } from '../forms/workspaceForms';
import { idSchema, timestampSchema } from '../records/fields';
import { roleSchema } from '../records/membership';
import type { OperationDefinitions } from './definition';

export const TEAM_OPERATIONS = {
    /** Has no workspace to check a permission in, so its handler checks the device class. */
    createWorkspace: { permission: null, input: workspaceFormSchema.extend({ id: z.uuid() }), output: z.null() },
    changeCurrency: {
        permission: 'manageTeam',
        input: currencyFormSchema.extend({ workspaceId: idSchema }),
        output: z.null(),
    },
    /** A retry with the same `id` replaces the code, since the first one never reached the caller. */
    createInvitation: {
        permission: 'manageTeam',
        input: z.object({ workspaceId: idSchema, id: idSchema, role: roleSchema }),
        output: z.object({ code: z.string(), expiresAt: timestampSchema }),
    },
    revokeInvitation: {
        permission: 'manageTeam',
        input: z.object({ workspaceId: idSchema, invitationId: idSchema }),
        output: z.null(),
    },
    redeemInvitation: { permission: null, input: joinWorkspaceFormSchema, output: z.object({ workspaceId: idSchema }) },
    changeMemberRole: {
        permission: 'manageTeam',
        input: z.object({ workspaceId: idSchema, memberId: idSchema, role: roleSchema }),
        output: z.null(),
    },
    removeMember: {
        permission: 'manageTeam',
        input: z.object({ workspaceId: idSchema, memberId: idSchema }),
        output: z.null(),
    },
    /** Needs no permission, so that a retry succeeds after the membership has ended. */
    leaveWorkspace: { permission: null, input: z.object({ workspaceId: idSchema }), output: z.null() },
} satisfies OperationDefinitions;
