import { z } from 'zod';

import { MAX_ACTIVE_JOB_COUNT } from '../jobs/limits';

/** Why a job failed or was canceled by the server. */
const JOB_FAILURE_MESSAGES = {
    consent_withdrawn: 'Permission for this use of AI was withdrawn.',
    processor_refused: 'The AI service declined this request. Try different words or another image.',
    processor_busy: 'The AI service is busy. Try again in a few minutes.',
    processor_unavailable: "The AI service isn't available right now. Try again later.",
    processor_timeout: 'The AI service took too long to answer.',
    processor_bad_result: "The AI service sent back something that couldn't be opened.",
    job_input_missing: 'An image this request needs has been deleted.',
    job_access_lost: 'The person who asked for this lost the right to edit in this workspace.',
    job_interrupted: "This didn't finish because of a problem on our side.",
} as const;

export type JobErrorCode = keyof typeof JOB_FAILURE_MESSAGES;

export const jobErrorCodeSchema = z.enum(Object.keys(JOB_FAILURE_MESSAGES) as JobErrorCode[]);

export const JOB_ERROR_MESSAGES = {
    ...JOB_FAILURE_MESSAGES,
    insufficient_credits: 'Not enough credits',
    consent_required: 'Allow this use of AI to continue.',
    disclosure_outdated: 'These details have changed. Read them again, or update Lintel if this keeps happening.',
    too_many_active_jobs: `You can have ${MAX_ACTIVE_JOB_COUNT} generations in the queue at once. Wait for some to finish.`,
    job_already_started: "This has already started, so it can't be canceled.",
    job_not_retryable: 'Only a generation that failed can be retried.',
    job_has_no_result: 'This generation has no result.',
    video_unavailable: "Videos can't be made right now. You haven't been charged.",
    mask_empty: 'Brush over something inside the frame, or turn off "Keep the rest unchanged".',
} as const;
