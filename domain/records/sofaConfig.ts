import { z } from 'zod';

import { MAX_SOFA_MODULES } from '../sofas/limits';
import { idSchema, projectChildFields, timestampSchema } from './fields';

export const lineIdSchema = z.enum(['lineA', 'lineB']);
export const moduleTypeSchema = z.enum(['narrowSeat', 'mediumSeat', 'wideSeat', 'corner', 'chaise', 'ottoman']);
export const armTypeSchema = z.enum(['wide', 'slim', 'none']);

/** `x` and `y` are the center of the sofa's bounds in plan meters. At an `angleDeg` of 0 its back is at the top. */
const placementSchema = z.object({
    scanId: idSchema,
    story: z.int(),
    x: z.number(),
    y: z.number(),
    angleDeg: z.number(),
});

/** The part of a configuration that the configurator edits. */
const sofaDesignSchema = z.object({
    line: lineIdSchema,
    /** From left to right, for someone who faces the sofa. */
    modules: z.array(moduleTypeSchema).min(1).max(MAX_SOFA_MODULES),
    leftArm: armTypeSchema,
    rightArm: armTypeSchema,
    finish: z.string(),
    placement: placementSchema.nullable(),
});

export const sofaConfigSchema = sofaDesignSchema.extend({
    ...projectChildFields,
    name: z.string(),
    widthCm: z.int(),
    depthCm: z.int(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
});

export type LineId = z.infer<typeof lineIdSchema>;
export type ModuleType = z.infer<typeof moduleTypeSchema>;
export type ArmType = z.infer<typeof armTypeSchema>;
export type Placement = z.infer<typeof placementSchema>;
export type SofaDesign = z.infer<typeof sofaDesignSchema>;
export type SofaConfig = z.infer<typeof sofaConfigSchema>;

/** Drops every field that is not part of the design. */
export const pickSofaDesign = (sofa: SofaDesign): SofaDesign => sofaDesignSchema.parse(sofa);
