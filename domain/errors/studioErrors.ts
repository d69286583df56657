import { MAX_MARK_COUNT, MAX_MARK_POINT_COUNT } from '../marks/limits';

export const STUDIO_ERROR_MESSAGES = {
    too_many_marks: `A photo holds up to ${MAX_MARK_COUNT} marks. Undo or clear them to add more.`,
    too_many_mark_points: `A photo's marks hold up to ${MAX_MARK_POINT_COUNT.toLocaleString('en-US')} points. Undo or clear them, and circle an area instead of painting it.`,
    reference_without_image: "This item has no picture, so it can't be a reference.",
    draft_unreadable: "This draft is damaged, or was made by a newer version of Lintel, and can't be opened.",
    draft_not_saved: "Your draft couldn't be saved. Check that this device has free space.",
} as const;
