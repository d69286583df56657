import {
    MAX_MEMBERS_PER_WORKSPACE,
    MAX_OPEN_INVITATIONS,
    MAX_WORKSPACES_PER_USER,
    REDEMPTION_WINDOW_MINUTES,
} from '../teams/limits';

export const TEAM_ERROR_MESSAGES = {
    workspace_limit: `You can be in up to ${MAX_WORKSPACES_PER_USER} workspaces. Leave one first.`,
    member_limit: `This workspace already has ${MAX_MEMBERS_PER_WORKSPACE} members, which is the limit.`,
    invitation_limit: `A workspace can have ${MAX_OPEN_INVITATIONS} open invitations. Revoke one first.`,
    invitation_invalid: "This code doesn't work. It may be mistyped, used or revoked. Ask an admin for a new one.",
    invitation_expired: 'This code has expired. Ask an admin for a new one.',
    invitation_rate_limited: `Too many wrong codes. Try again in ${REDEMPTION_WINDOW_MINUTES} minutes.`,
    currency_decimals_differ:
        'This currency has a different number of decimals, so you can switch to it only while there are no opportunities.',
    already_member: "You're already in this workspace.",
    last_admin: 'A workspace needs an admin. Make someone else an admin first.',
    recent_sign_in_required: 'Sign in again to confirm that this is you.',
    account_has_running_job: 'One of your generations is still running. Try again when it has finished.',
    account_deleted: 'This account has been deleted.',
} as const;
