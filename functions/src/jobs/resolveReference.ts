import { DomainError } from '@/domain/errors/DomainError';
import type { Reference, ReferenceId } from '@/domain/records/jobRequest';

import { getRecord, type Reader } from '../database/readRecords';
import { assertOwnImages } from '../moodboards/assertOwnImages';
import { getWorkspaceRecord } from '../operations/access';

export const resolveReference = async (
    reader: Reader,
    workspaceId: string,
    referenceId: ReferenceId,
): Promise<Reference> => {
    if (referenceId.type === 'catalogItem') {
        const { name, images } = await getRecord(reader, 'catalogItems', referenceId.catalogItemId);
        if (images[0] !== undefined) return { id: referenceId, name, image: images[0] };
    } else {
        const moodboard = await getWorkspaceRecord(reader, 'moodboards', { workspaceId, id: referenceId.moodboardId });
        assertOwnImages(moodboard);
        const item = moodboard.items.find(({ id }) => id === referenceId.itemId);
        if (item !== undefined && item.type !== 'color' && item.image !== null) {
            if (item.isFromScan) throw new DomainError('invalid_input', `item ${item.id} shows a scan`);
            return { id: referenceId, name: item.label, image: item.image };
        }
    }
    throw new DomainError('not_found', `reference ${JSON.stringify(referenceId)} has no image`);
};
