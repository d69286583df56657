export const AUTH_ERROR_MESSAGES = {
    wrong_credentials: "That email and password don't match. Try again or reset your password.",
    email_in_use: 'This email already has an account. Sign in instead.',
    weak_password: 'Choose a longer password that is harder to guess.',
    account_disabled: 'This account has been closed.',
    too_many_attempts: 'Too many attempts. Wait a few minutes and try again.',
} as const;
