import { z } from 'zod';

import { MAX_KEYS_PER_SIGNING_CALL, MAX_UPLOAD_BYTES } from '../limits';
import { storageKeySchema } from '../storageKeys';
import type { OperationDefinitions } from './definition';

export const MEDIA_OPERATIONS = {
    signUploadUrl: {
        permission: null,
        input: z.object({
            key: storageKeySchema,
            contentType: z.string().regex(/^[\w.+-]{1,40}\/[\w.+-]{1,60}$/),
            byteSize: z.int().positive().max(MAX_UPLOAD_BYTES),
        }),
        output: z.object({ url: z.string() }),
    },
    /** `urls[i]` belongs to `keys[i]`, and is null when the caller may not read that key. */
    signDownloadUrls: {
        permission: null,
        input: z.object({ keys: z.array(storageKeySchema).max(MAX_KEYS_PER_SIGNING_CALL) }),
        output: z.object({ urls: z.array(z.string().nullable()) }),
    },
    deleteUpload: { permission: null, input: z.object({ key: storageKeySchema }), output: z.null() },
} satisfies OperationDefinitions;
