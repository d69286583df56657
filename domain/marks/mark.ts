import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { MAX_PHOTO_SIDE_PX } from '../limits';
import { MAX_MARK_COUNT, MAX_MARK_POINT_COUNT } from './limits';

/** A stroke may leave the image, by up to one image size on each side. */
export const MIN_COORDINATE = -MAX_PHOTO_SIDE_PX;
export const MAX_COORDINATE = 2 * MAX_PHOTO_SIDE_PX;

const coordinateSchema = z.int().min(MIN_COORDINATE).max(MAX_COORDINATE);

/** Every length is in pixels of the uncropped source image. An eraser mark subtracts from the brush marks before it. */
const markSchema = z
    .object({
        kind: z.enum(['brush', 'eraser', 'arrow']),
        width: z.number().positive().max(MAX_PHOTO_SIDE_PX),
        /** `[x0, y0, x1, y1, …]`, flat because Firestore has no nested arrays. An arrow is its tail, then its tip. */
        coordinates: z.array(coordinateSchema).min(2),
    })
    .refine(
        ({ kind, coordinates }) => (kind === 'arrow' ? coordinates.length === 4 : coordinates.length % 2 === 0),
        'coordinates must be x, y pairs, and exactly two pairs for an arrow',
    );

export type Mark = z.infer<typeof markSchema>;
export type MarkKind = Mark['kind'];

export const countPoints = (marks: Mark[]): number => sumBy(marks, ({ coordinates }) => coordinates.length / 2);

export const marksSchema = z
    .array(markSchema)
    .max(MAX_MARK_COUNT)
    .refine((marks) => countPoints(marks) <= MAX_MARK_POINT_COUNT, `marks exceed ${MAX_MARK_POINT_COUNT} points`);

/** Without a brush mark there is no mask, so "Keep the rest unchanged" does not apply. */
export const hasBrushMarks = (marks: Mark[]): boolean => marks.some(({ kind }) => kind === 'brush');
