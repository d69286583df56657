import type { Asset } from '../records/asset';
import type { Consent, UseType } from '../records/consent';
import type { JobType } from '../records/generationJob';

export type Disclosure = {
    /** Increment it when `dataSent` or `purpose` changes: every user is then asked again. */
    version: number;
    name: string;
    question: string;
    dataSent: string;
    purpose: string;
};

export const DISCLOSURES: Record<UseType, Disclosure> = {
    image_generation: {
        version: 1,
        name: 'Image generation',
        question: 'Allow AI image generation?',
        dataSent: 'The image, your marks, your prompt, and the pictures and names of any references',
        purpose: 'To create the design proposal you asked for',
    },
    video_generation: {
        version: 1,
        name: 'Video generation',
        question: 'Allow AI video generation?',
        dataSent: 'The renders you chose and the length of each clip',
        purpose: 'To turn your renders into the video you asked for',
    },
    scan_processing: {
        version: 1,
        name: 'Scan processing',
        question: 'Allow AI to use your scan?',
        dataSent: "A picture of the scan's 3D view, or a render made from one, which shows the room's layout",
        purpose: 'To create a proposal or video of the scanned room',
    },
};

/** A consent holds only for the processor and the disclosure version that its sheet showed. */
export const isConsentValid = (consent: Consent | null | undefined, processorName: string): boolean =>
    !!consent?.granted &&
    consent.processorName === processorName &&
    consent.disclosureVersion === DISCLOSURES[consent.useType].version;

export const getRequiredUseTypes = (jobType: JobType, inputAssets: Pick<Asset, 'sourceScanId'>[]): UseType[] => {
    const useType = jobType === 'image' ? 'image_generation' : 'video_generation';
    return inputAssets.some(({ sourceScanId }) => sourceScanId !== null) ? [useType, 'scan_processing'] : [useType];
};
