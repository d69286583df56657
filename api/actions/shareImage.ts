import type { Services } from '@/services/types';
import { createFileName } from '@/util/fileNames';

import { resolveImageUri } from '../queries/resolveMediaUri';

type ShareImageOptions = { userId: string; workspaceId: string; storageKey: string; name: string };

export const shareImage = async (services: Services, { name, ...reference }: ShareImageOptions): Promise<void> => {
    const isPng = reference.storageKey.endsWith('.png');
    await services.fileExporter.shareFile({
        fileName: createFileName(name, isPng ? 'png' : 'jpg'),
        contentType: isPng ? 'image/png' : 'image/jpeg',
        uri: await resolveImageUri(services, reference),
    });
};
