import { z } from 'zod';

import type { Size } from '@/domain/fitSize';

import { findSetting, getRequiredSetting, parseSetting } from '../settings';

const maskConventionSchema = z.enum(['transparent', 'white', 'none']);

export type ProcessorSettings = {
    /** Without a trailing slash. Paths such as `/images/edits` are appended. */
    baseUrl: string;
    apiKey: string;
    name: string;
    imageModel: string;
    videoModel: string;
    maskField: string;
    /** How the mask shows the area to edit. */
    maskConvention: z.infer<typeof maskConventionSchema>;
    maxImageCount: number;
    imageSizes: Size[];
    clipSeconds: number[];
    /** Origins besides that of `baseUrl` from which a result may be downloaded. */
    resultOrigins: string[];
};

const urlSchema = z.url({ protocol: /^https?$/ });
const countSchema = z.coerce.number<string>().int().positive();
const sizeSchema = z
    .string()
    .transform((text) => text.split('x'))
    .pipe(z.tuple([countSchema, countSchema]))
    .transform(([width, height]) => ({ width, height }));
const originSchema = urlSchema.transform((url) => new URL(url).origin);

const createListSchema = <Item>(itemSchema: z.ZodType<Item, string>): z.ZodType<Item[], string> =>
    z
        .string()
        .transform((text) => text.split(/[\s,]+/).filter(Boolean))
        .pipe(z.array(itemSchema));

export const readProcessorSettings = (): ProcessorSettings => ({
    baseUrl: parseSetting('LINTEL_AI_BASE_URL', urlSchema).replace(/\/$/, ''),
    apiKey: getRequiredSetting('LINTEL_AI_API_KEY'),
    name: getRequiredSetting('LINTEL_AI_NAME'),
    imageModel: getRequiredSetting('LINTEL_AI_IMAGE_MODEL'),
    videoModel: getRequiredSetting('LINTEL_AI_VIDEO_MODEL'),
    maskField: findSetting('LINTEL_AI_MASK_FIELD') ?? 'mask',
    maskConvention: parseSetting('LINTEL_AI_MASK_CONVENTION', maskConventionSchema, 'transparent'),
    maxImageCount: parseSetting('LINTEL_AI_MAX_IMAGE_COUNT', countSchema, '16'),
    imageSizes: parseSetting('LINTEL_AI_IMAGE_SIZES', createListSchema(sizeSchema), '1024x1024,1536x1024,1024x1536'),
    clipSeconds: parseSetting('LINTEL_AI_CLIP_SECONDS', createListSchema(countSchema), '4,8,12'),
    resultOrigins: parseSetting('LINTEL_AI_RESULT_ORIGINS', createListSchema(originSchema), ''),
});
