import { createClientPdf, getClientPdfImageKeys } from '@/domain/projects/clientPdf/createClientPdf';
import type { ClientPdfContent } from '@/domain/projects/clientPdf/types';
import type { Services } from '@/services/types';

import { readImageDataUri } from '../queries/readImageDataUri';
import { sharePrintDocument } from './sharePrintDocument';

type ShareClientPdfOptions = { userId: string; workspaceId: string; content: ClientPdfContent };

export const shareClientPdf = async (
    services: Services,
    { content, ...scope }: ShareClientPdfOptions,
): Promise<void> => {
    const imageUris = await Promise.all(
        getClientPdfImageKeys(content).map(
            async (storageKey) => [storageKey, await readImageDataUri(services, { ...scope, storageKey })] as const,
        ),
    );
    await sharePrintDocument(services, createClientPdf(content, new Map(imageUris)));
};
