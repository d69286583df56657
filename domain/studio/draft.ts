import { isEqual } from 'es-toolkit';
import { z } from 'zod';

import { MAX_REFERENCE_COUNT, MAX_VARIANT_COUNT } from '../jobs/limits';
import { MAX_PROMPT_LENGTH } from '../limits';
import { aspectRatioSchema } from '../marks/aspectRatio';
import { hasBrushMarks, marksSchema } from '../marks/mark';
import type { GenerationJob } from '../records/generationJob';
import { parseRequestMarks, referenceSchema, type JobRequest } from '../records/jobRequest';

export const draftContentSchema = z.object({
    marks: marksSchema,
    /** May exceed the prompt limit, so that pasted text can be shortened instead of being cut. */
    prompt: z.string(),
    references: z.array(referenceSchema).max(MAX_REFERENCE_COUNT),
    aspect: aspectRatioSchema,
    variantCount: z.int().min(1).max(MAX_VARIANT_COUNT),
    /** The "Keep the rest unchanged" switch. Null until the user sets it, and until then it follows the marks. */
    keepRestChoice: z.boolean().nullable(),
});

export type DraftContent = z.infer<typeof draftContentSchema>;

export const EMPTY_DRAFT: DraftContent = {
    marks: [],
    prompt: '',
    references: [],
    aspect: 'original',
    variantCount: 1,
    keepRestChoice: null,
};

export const isDraftEmpty = ({ marks, prompt, references, aspect, variantCount }: DraftContent): boolean =>
    marks.length === 0 &&
    prompt.trim() === '' &&
    references.length === 0 &&
    aspect === EMPTY_DRAFT.aspect &&
    variantCount === EMPTY_DRAFT.variantCount;

/** On by default for brush marks only, because an arrow usually asks for a change outside the brushed area. */
export const isRestUnchanged = ({ marks, keepRestChoice }: DraftContent): boolean =>
    hasBrushMarks(marks) && (keepRestChoice ?? marks.every(({ kind }) => kind !== 'arrow'));

/** The text to show beside a prompt that cannot be sent. */
export const findPromptError = (prompt: string): string | undefined => {
    if (prompt.length > MAX_PROMPT_LENGTH)
        return `Use ${MAX_PROMPT_LENGTH.toLocaleString('en-US')} characters or fewer.`;
    return prompt.trim() === '' ? 'Describe what should change.' : undefined;
};

/** The draft that would send `job`'s request again. */
export const createDraftFromJob = (job: GenerationJob, request: JobRequest): DraftContent => ({
    marks: parseRequestMarks(request),
    prompt: job.prompt,
    references: request.references,
    aspect: job.aspect,
    variantCount: job.variantCount,
    keepRestChoice: request.isRestUnchanged,
});

/** Compares only the parts of two drafts that take work to make again. */
export const hasSameMarksAndPrompt = (first: DraftContent, second: DraftContent): boolean =>
    first.prompt.trim() === second.prompt.trim() && isEqual(first.marks, second.marks);
