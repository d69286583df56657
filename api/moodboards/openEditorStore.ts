import type { Moodboard } from '@/domain/records/moodboard';
import type { Services } from '@/services/types';
import { showErrorToast } from '@/util/toasts';

import { writeDeviceFile } from '../deviceFiles';
import { updateRecord } from '../writeRecords';
import { createEditorStore, type EditorPersistence, type EditorStore, type ServerVersion } from './createEditorStore';
import { getDraftDirectory, openDraftFile } from './draftFiles';

export const getServerVersion = ({ revision, items, slides }: Moodboard): ServerVersion => ({
    revision,
    content: { items, slides },
});

/** Creates the store for the owner's editor, resuming the draft on this device if there is one. */
export const openEditorStore = async (services: Services, moodboard: Moodboard): Promise<EditorStore> => {
    const { deviceStorage } = services;
    const { file, draft } = await openDraftFile(deviceStorage, getDraftDirectory(moodboard.ownerId, moodboard.id));
    const persistence: EditorPersistence = {
        saveVersion: ({ revision, content }) =>
            updateRecord(services, 'moodboards', { ...content, id: moodboard.id, revision }),
        writeDraft: (changedDraft) => void writeDeviceFile(deviceStorage, file, changedDraft).catch(showErrorToast),
        removeDraft: () => void deviceStorage.remove(file.path).catch(showErrorToast),
    };
    return createEditorStore(persistence, { initialVersion: getServerVersion(moodboard), draft });
};
