export const AUTH_ERROR_MESSAGES = {
    wrong_credentials: "That email and password don't match. Try again or reset your password.",
    email_in_use: 'This email already has an account. Sign in instead.',
    other_sign_in_method:
        'This email already has an account that signs in another way. Use your password, or the button you used before.',
    provider_failed: "That sign-in didn't finish. Check your connection and try again.",
    popup_blocked: 'Your browser blocked the sign-in window. Allow pop-ups for this site and try again.',
    different_account: "That's a different account. Choose the one you're signed in to Lintel with.",
    weak_password: 'Choose a longer password that is harder to guess.',
    account_disabled: 'This account has been closed.',
    too_many_attempts: 'Too many attempts. Wait a few minutes and try again.',
} as const;
