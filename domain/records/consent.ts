import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';

export const useTypeSchema = z.enum(['image_generation', 'video_generation', 'scan_processing']);

export const consentSchema = z.object({
    id: z.string(),
    userId: idSchema,
    useType: useTypeSchema,
    granted: z.boolean(),
    /** What the consent sheet showed. Both are null after a withdrawal. */
    processorName: z.string().nullable(),
    disclosureVersion: z.int().nullable(),
    updatedAt: timestampSchema,
});

export type UseType = z.infer<typeof useTypeSchema>;
export type Consent = z.infer<typeof consentSchema>;

export const getConsentId = (userId: string, useType: UseType): string => `${userId}_${useType}`;
