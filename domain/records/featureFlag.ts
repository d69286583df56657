import { z } from 'zod';

import { idSchema } from './fields';

export const SHOP_THE_LOOK_FLAG_ID = 'shopTheLook';

/** A flag without a document is off. */
export const featureFlagSchema = z.object({ id: idSchema, isEnabled: z.boolean() });
