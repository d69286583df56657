import { randomUUID } from 'expo-crypto';

import { MAX_MOODBOARD_SLIDES } from '@/domain/moodboards/limits';
import { applyLayout, insertSlide } from '@/domain/moodboards/slideEdits';
import { generateSlides } from '@/domain/moodboards/slides';
import type { Slide } from '@/domain/records/moodboard';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';

import { useEditor } from './editorContext';

type SlideActions = {
    addSlide: () => void;
    duplicateSlide: (slide: Slide) => void;
    /** Replaces every slide, as one undo step. */
    generatePresentation: () => void;
};

/** A new slide follows the selected one, and becomes the selection. */
export const useSlideActions = (): SlideActions => {
    const { moodboard, content, applyEdit, selectedId, setSelectedId } = useEditor();
    const caption = useProjectQuery(moodboard.projectId).data?.name ?? '';
    const { items, slides } = content;

    const insertAfterSelection = (slide: Omit<Slide, 'id'>): void => {
        const id = randomUUID();
        const index = slides.findIndex((otherSlide) => otherSlide.id === selectedId) + 1;
        applyEdit((current) => insertSlide(current, { ...slide, id }, index));
        if (slides.length < MAX_MOODBOARD_SLIDES) setSelectedId(id);
    };

    return {
        addSlide: () => {
            const title = slides.length === 0 ? moodboard.title : '';
            const layout = slides.length === 0 ? 'title' : 'grid';
            insertAfterSelection(applyLayout({ id: '', layout, title, caption: '', itemIds: [] }, layout, items));
        },
        duplicateSlide: insertAfterSelection,
        generatePresentation: () =>
            applyEdit((current) => ({
                ...current,
                slides: generateSlides({ title: moodboard.title, caption, items, createId: () => randomUUID() }),
            })),
    };
};
