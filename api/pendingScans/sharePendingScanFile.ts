import type { PendingScanReference } from '@/domain/pendingScans/files';
import type { Services } from '@/services/types';

import { getPendingScanFile } from './getPendingScanFile';

/** Shares a file exactly as RoomPlan wrote it, which works for a capture that the app cannot read. */
export const sharePendingScanFile = async (
    { deviceStorage, fileExporter }: Services,
    reference: PendingScanReference,
    fileName: string,
): Promise<void> => {
    const { uri, contentType } = await getPendingScanFile(deviceStorage, reference, fileName);
    await fileExporter.shareFile({ fileName, contentType, uri });
};
