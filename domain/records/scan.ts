import { z } from 'zod';

import { roomDataSchema } from '../scans/roomData';
import { idSchema, nameSchema, projectChildFields, timestampSchema } from './fields';

export const scanSchema = z.object({
    ...projectChildFields,
    localId: idSchema,
    name: nameSchema,
    /** The other states exist only on the device that captured the scan. */
    status: z.literal('synced'),
    /** The RoomPlan JSON that `roomData` derives from. */
    captureKey: z.string(),
    /** The USDZ model, or null when the capture has none. */
    modelKey: z.string().nullable(),
    /** Total size of the stored files. */
    byteSize: z.int().nonnegative(),
    roomData: roomDataSchema,
    deviceHasSensor: z.boolean(),
    capturedAt: timestampSchema,
    createdAt: timestampSchema,
});

export type Scan = z.infer<typeof scanSchema>;
