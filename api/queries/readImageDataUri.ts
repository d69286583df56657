import type { Services } from '@/services/types';

import { resolveImageUri } from './resolveMediaUri';

/** Inlines a preview or thumbnail for a PDF. */
export const readImageDataUri = async (
    services: Services,
    reference: { userId: string; workspaceId: string; storageKey: string },
): Promise<string> =>
    services.fileExporter.readDataUri({ uri: await resolveImageUri(services, reference), contentType: 'image/jpeg' });
