export const JOB_ERROR_MESSAGES = {
    insufficient_credits: 'Not enough credits',
    consent_required: 'Allow this use of AI to continue.',
} as const;
