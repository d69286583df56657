import { z } from 'zod';

import { MAX_NAME_LENGTH } from '../limits';

export const idSchema = z.string().regex(/^[\w-]{1,128}$/);

/** Text that a user types: trimmed, with the message that a form shows when it is too long. */
export const createTextSchema = (maxLength: number): z.ZodString =>
    z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name.');

/** Epoch milliseconds. Every top-level field whose name ends in "At" is a Firestore timestamp when stored. */
export const timestampSchema = z.number();

export const workspaceFields = { id: idSchema, workspaceId: idSchema, ownerId: idSchema };

export const projectChildFields = { ...workspaceFields, projectId: idSchema };

/** Returns `fields` with `convert` applied to the value of each timestamp field that is not null. */
export const convertTimestamps = (fields: object, convert: (value: unknown) => unknown): Record<string, unknown> =>
    Object.fromEntries(
        Object.entries(fields).map(([fieldName, value]) => [
            fieldName,
            fieldName.endsWith('At') && value !== null ? convert(value) : value,
        ]),
    );
