export const BILLING_ERROR_MESSAGES = {
    store_unavailable: "We can't reach the store right now. Check that you're signed in to it, then try again.",
    purchase_failed: "The purchase didn't go through, and you weren't charged. Try again.",
    invalid_receipt: "The store couldn't confirm this purchase, so no credits were added.",
    already_subscribed:
        'Your store account already has this plan. Tap Restore purchases, or sign in to the Lintel account that bought it.',
} as const;
