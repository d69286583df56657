import { z } from 'zod';

import { formatMoney, MAX_VALUE_MINOR_UNITS, parseAmount, type ParsedAmount } from '../clients/money';
import { nameSchema } from '../records/fields';
import { opportunitySchema, type Opportunity } from '../records/opportunity';

type CommonFields = Pick<Opportunity, 'title' | 'clientId' | 'stage' | 'followUpDate'>;

export type OpportunityFormInput = CommonFields & { value: string };
type OpportunityFormValues = CommonFields & { value: ParsedAmount | null };

export const createOpportunityFormSchema = (currency: string): z.ZodType<OpportunityFormValues, OpportunityFormInput> =>
    opportunitySchema.pick({ clientId: true, stage: true, followUpDate: true }).extend({
        title: nameSchema,
        value: z
            .string()
            .trim()
            .refine((text) => text === '' || parseAmount(text, currency) !== null, 'Enter an amount such as 12,500.')
            .transform((text) => parseAmount(text, currency))
            .refine(
                (amount) => amount === null || amount.minorUnits <= MAX_VALUE_MINOR_UNITS,
                `Enter ${formatMoney(MAX_VALUE_MINOR_UNITS, currency)} or less.`,
            ),
    });
