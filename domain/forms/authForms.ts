import { z } from 'zod';

import { MIN_PASSWORD_LENGTH } from '../limits';
import { nameSchema } from '../records/fields';

const emailSchema = z.string().trim().pipe(z.email('Enter an email address like name@studio.com.'));

export const signInFormSchema = z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password.') });

export const createAccountFormSchema = z.object({
    name: nameSchema,
    email: emailSchema,
    password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});

export const resetPasswordFormSchema = z.object({ email: emailSchema });

export type SignInValues = z.infer<typeof signInFormSchema>;
export type CreateAccountValues = z.infer<typeof createAccountFormSchema>;
export type ResetPasswordValues = z.infer<typeof resetPasswordFormSchema>;
