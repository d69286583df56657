import { createPresentationDocument } from '@/domain/moodboards/createPresentationDocument';
import { getItemImage } from '@/domain/moodboards/items';
import { getSlideItems } from '@/domain/moodboards/slides';
import type { Moodboard, SlideLayout } from '@/domain/records/moodboard';
import type { Services } from '@/services/types';

import { readImageDataUri } from '../queries/readImageDataUri';
import { sharePrintDocument } from './sharePrintDocument';

/** An image on one of these slides covers about half a page or more, so the thumbnail is too small for it. */
const LARGE_IMAGE_LAYOUTS: SlideLayout[] = ['title', 'image', 'pair'];

/** The storage key to print for each item that a slide shows, by item id. */
const getPrintKeys = ({ items, slides }: Moodboard): Map<string, string> => {
    const keys = new Map<string, string>();
    for (const slide of slides) {
        for (const item of getSlideItems(slide, items)) {
            const image = getItemImage(item);
            if (image === null) continue;
            if (LARGE_IMAGE_LAYOUTS.includes(slide.layout)) keys.set(item.id, image.previewKey);
            else if (!keys.has(item.id)) keys.set(item.id, image.thumbnailKey);
        }
    }
    return keys;
};

export const shareMoodboardPdf = async (
    services: Services,
    { userId, moodboard }: { userId: string; moodboard: Moodboard },
): Promise<void> => {
    const imageUris = await Promise.all(
        [...getPrintKeys(moodboard)].map(async ([itemId, storageKey]) => {
            const uri = await readImageDataUri(services, { userId, workspaceId: moodboard.workspaceId, storageKey });
            return [itemId, uri] as const;
        }),
    );
    await sharePrintDocument(services, createPresentationDocument(moodboard, new Map(imageUris)));
};
