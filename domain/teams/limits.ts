export const MAX_WORKSPACES_PER_USER = 20;
export const MAX_MEMBERS_PER_WORKSPACE = 100;
export const MAX_OPEN_INVITATIONS = 20;
export const INVITATION_LIFETIME_DAYS = 7;
export const MAX_FAILED_REDEMPTIONS = 5;
export const REDEMPTION_WINDOW_MINUTES = 15;
/** Deleting an account needs a sign-in at most this old. */
export const MAX_SIGN_IN_AGE_MINUTES = 5;
