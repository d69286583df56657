import type { Size } from '@/domain/fitSize';

export type RequestControls = {
    /** Rejects once the job may send nothing more. Await it before every request that carries the user's content. */
    assertMaySend: () => Promise<void>;
    /** `fraction` runs from 0 to 1. Call it as often as there is news; the job throttles its writes. */
    onProgress: (fraction: number) => void;
    /** Aborts at the job's deadline. */
    signal: AbortSignal;
};

export type ImageEditRequest = {
    prompt: string;
    /** JPEG of `size`, already cropped. */
    image: Buffer;
    size: Size;
    /** Grayscale PNG of `size`, white where the edit belongs. Null without brush marks. */
    mask: Buffer | null;
    /** `image` with the marks drawn on it, since a mask cannot express an arrow. Null without marks. */
    annotatedImage: Buffer | null;
    references: { name: string; image: Buffer }[];
};

export type ClipRequest = {
    /** JPEG of `size`: the clip's first frame. */
    image: Buffer;
    size: Size;
    durationSeconds: number;
};

/** A failure is a `DomainError` with one of the `processor_` codes. */
export type AiProcessor = {
    /** Shown on the consent sheet. Changing it asks every user for consent again. */
    name: string;
    /** Resolves to an encoded image, which may have any size. */
    editImage(request: ImageEditRequest, controls: RequestControls): Promise<Buffer>;
    /** Resolves to an encoded video, which may have any size and length. */
    generateClip(request: ClipRequest, controls: RequestControls): Promise<Buffer>;
};
