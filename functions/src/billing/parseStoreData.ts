import { z } from 'zod';

import { DomainError } from '@/domain/errors/DomainError';

export const parseStoreData = <Output>(schema: z.ZodType<Output>, value: unknown): Output => {
    const result = schema.safeParse(value);
    if (!result.success) throw new DomainError('invalid_receipt', z.prettifyError(result.error));
    return result.data;
};
