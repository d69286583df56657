import type { Size } from '@/domain/fitSize';

import type { ImageEditRequest } from './AiProcessor';
import { padImage, padMask, type Framing } from './imageFraming';
import type { ProcessorSettings } from './processorSettings';

const ANNOTATION_DESCRIPTION =
    "the same photo with the designer's marks in magenta. Change the tinted areas and follow the arrows. Do not draw the marks.";

/** stable-diffusion.cpp reads its own options out of a prompt that has this tag. */
const SERVER_OPTIONS_TAG = /sd_cpp_extra_args/gi;

export const formatSize = ({ width, height }: Size): string => `${width}x${height}`;

export const createImageFile = (bytes: Buffer, name: string, format: 'jpeg' | 'png'): File =>
    new File([new Uint8Array(bytes)], `${name}.${format}`, { type: `image/${format}` });

/** Sends as many of the annotated copy and the references as the processor takes. The prompt says what each one is. */
export const buildEditForm = async (
    { prompt, image, mask, annotatedImage, references }: ImageEditRequest,
    framing: Framing,
    { imageModel, maskField, maskConvention, maxImageCount }: ProcessorSettings,
): Promise<FormData> => {
    const annotations =
        annotatedImage === null
            ? []
            : [{ description: ANNOTATION_DESCRIPTION, image: await padImage(annotatedImage, framing) }];
    const attachments = [
        ...annotations,
        ...references.map((reference) => ({ ...reference, description: `a reference: ${reference.name}.` })),
    ].slice(0, maxImageCount - 1);
    const promptLines = [
        prompt,
        ...attachments.map(({ description }, index) => `Image ${index + 2} is ${description}`),
    ];
    const images = [await padImage(image, framing), ...attachments.map((attachment) => attachment.image)];

    const form = new FormData();
    form.set('model', imageModel);
    form.set('prompt', promptLines.join('\n').replace(SERVER_OPTIONS_TAG, ' '));
    form.set('size', formatSize(framing.frame));
    form.set('n', '1');
    for (const [index, bytes] of images.entries()) {
        form.append(images.length === 1 ? 'image' : 'image[]', createImageFile(bytes, `image-${index + 1}`, 'jpeg'));
    }
    if (mask !== null && maskConvention !== 'none') {
        form.set(maskField, createImageFile(await padMask(mask, framing, maskConvention), 'mask', 'png'));
    }
    return form;
};
