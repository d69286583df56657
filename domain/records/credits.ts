import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';
import { jobTypeSchema } from './generationJob';

const ledgerReasonSchema = z.enum(['purchase', 'subscription_grant', 'job_charge', 'refund', 'store_refund']);

export const ledgerEntrySchema = z.object({
    id: z.string(),
    userId: idSchema,
    delta: z.int(),
    reason: ledgerReasonSchema,
    jobId: idSchema.nullable(),
    /** Set on a job's charge and refund, because the entry outlives the job's project. */
    jobType: jobTypeSchema.optional(),
    createdAt: timestampSchema,
});

/** Its id is the user's id. `balance` always equals the sum of that user's ledger entries. */
export const creditBalanceSchema = z.object({ id: idSchema, balance: z.int() });

export type LedgerReason = z.infer<typeof ledgerReasonSchema>;
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
