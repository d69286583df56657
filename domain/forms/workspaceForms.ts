import { z } from 'zod';

import { nameSchema } from '../records/fields';
import { workspaceSchema } from '../records/workspace';
import { invitationCodeSchema } from '../teams/invitationCode';

export const workspaceFormSchema = z.object({
    name: nameSchema,
    currency: z
        .string()
        .trim()
        .toUpperCase()
        .refine(
            (code) => workspaceSchema.shape.currency.safeParse(code).success,
            'Enter a three-letter code like EUR.',
        ),
});

export const currencyFormSchema = workspaceFormSchema.pick({ currency: true });

export const joinWorkspaceFormSchema = z.object({ code: invitationCodeSchema });
