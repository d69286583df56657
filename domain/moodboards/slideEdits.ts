import { DomainError } from '../errors/DomainError';
import type { MoodboardContent, MoodboardItem, Slide, SlideLayout } from '../records/moodboard';
import { MAX_MOODBOARD_SLIDES } from './limits';
import { moveById } from './moveById';
import { getLayoutCandidates, getSlideItems, SLIDE_LAYOUTS } from './slides';

export const insertSlide = (content: MoodboardContent, slide: Slide, index: number): MoodboardContent => {
    const { slides } = content;
    if (slides.length >= MAX_MOODBOARD_SLIDES) {
        throw new DomainError(
            'presentation_full',
            `${slides.length} slides reach the limit of ${MAX_MOODBOARD_SLIDES}`,
        );
    }
    return { ...content, slides: [...slides.slice(0, index), slide, ...slides.slice(index)] };
};

export const replaceSlide = (content: MoodboardContent, changedSlide: Slide): MoodboardContent => ({
    ...content,
    slides: content.slides.map((slide) => (slide.id === changedSlide.id ? changedSlide : slide)),
});

export const removeSlide = (content: MoodboardContent, slideId: string): MoodboardContent => ({
    ...content,
    slides: content.slides.filter(({ id }) => id !== slideId),
});

export const moveSlide = (content: MoodboardContent, slideId: string, targetId: string): MoodboardContent => ({
    ...content,
    slides: moveById(content.slides, slideId, targetId),
});

/** Keeps the slide's items that suit `layout`, and fills its remaining cells from the board. */
export const applyLayout = (slide: Slide, layout: SlideLayout, items: MoodboardItem[]): Slide => {
    const candidates = new Set([...getSlideItems({ ...slide, layout }, items), ...getLayoutCandidates(layout, items)]);
    const itemIds = [...candidates].slice(0, SLIDE_LAYOUTS[layout].maxItemCount).map(({ id }) => id);
    return { ...slide, layout, itemIds };
};

/** Takes the item off the slide, or puts it on. On a full slide it replaces the earliest item. */
export const toggleSlideItem = (slide: Slide, itemId: string): Slide => ({
    ...slide,
    itemIds: slide.itemIds.includes(itemId)
        ? slide.itemIds.filter((id) => id !== itemId)
        : [...slide.itemIds, itemId].slice(-SLIDE_LAYOUTS[slide.layout].maxItemCount),
});
