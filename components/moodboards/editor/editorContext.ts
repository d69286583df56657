import { createRequiredContext } from '@/context/createRequiredContext';
import type { Moodboard, MoodboardContent } from '@/domain/records/moodboard';
import type { ItemImport } from '@/hooks/mutations/useImportMoodboardItems';
import type { ContentEdit } from '@/hooks/queries/useMoodboardEditorStore';

export type Editor = {
    /** The saved record. Its items and slides can be older than `content`. */
    moodboard: Moodboard;
    content: MoodboardContent;
    /** An edit that a limit refuses is shown as a toast. Edits that share a `mergeKey` are one undo step. */
    applyEdit: (edit: ContentEdit, mergeKey?: string) => void;
    itemImport: ItemImport;
    /** The id of the selected item or slide. */
    selectedId: string | null;
    setSelectedId: (id: string | null) => void;
    removeSelection: () => void;
};

export const [EditorContext, useEditor] = createRequiredContext<Editor>('EditorContext');
