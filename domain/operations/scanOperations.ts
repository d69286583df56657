import { z } from 'zod';

import { idSchema, nameSchema, timestampSchema } from '../records/fields';
import { storageKeySchema } from '../storageKeys';
import type { OperationDefinitions } from './definition';

const scanReferenceSchema = z.object({ workspaceId: idSchema, scanId: idSchema });

/** `byteSize` is the size of the file on the device. The server refuses an object of any other size. */
const uploadSchema = z.object({ key: storageKeySchema, byteSize: z.int().positive() });

/** The last millisecond of the year 9999, the limit of a Firestore timestamp. */
const MAX_TIMESTAMP = 253_402_300_799_999;

export const SCAN_OPERATIONS = {
    /** Success confirms that both files are stored. A caller's `localId` yields one scan, however often it is sent. */
    saveScan: {
        permission: 'captureScan',
        input: z.object({
            workspaceId: idSchema,
            projectId: idSchema,
            localId: idSchema,
            name: nameSchema,
            capturedAt: timestampSchema.min(0).max(MAX_TIMESTAMP),
            captureUpload: uploadSchema,
            /** Null when RoomPlan measured the room but could not export its USDZ. */
            modelUpload: uploadSchema.nullable(),
        }),
        output: z.object({ scanId: idSchema }),
    },
    /**
     * The scan that the caller's own `saveScan` has stored, if any. It needs no permission, so that a user who lost the
     * reply and then their role does not save a second copy elsewhere.
     */
    findSavedScan: {
        permission: null,
        input: z.object({ projectId: idSchema, localId: idSchema }),
        output: z.object({ scanId: idSchema.nullable() }),
    },
    renameScan: {
        permission: 'editContent',
        input: scanReferenceSchema.extend({ name: nameSchema }),
        output: z.null(),
    },
    deleteScan: { permission: 'editContent', input: scanReferenceSchema, output: z.null() },
} satisfies OperationDefinitions;

export type ScanUpload = z.infer<typeof uploadSchema>;
