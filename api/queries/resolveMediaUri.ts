import { getKeptMediaPath } from '@/domain/devicePaths';
import type { Services } from '@/services/types';

type MediaReference = { userId: string; workspaceId: string; storageKey: string };

const findKeptUri = async (
    { deviceStorage }: Services,
    { storageKey, ...scope }: MediaReference,
): Promise<string | null> => (await deviceStorage.getFile(getKeptMediaPath(scope, storageKey)))?.uri ?? null;

/** The copy kept on this device if there is one, otherwise a signed URL. For videos and other files. */
export const resolveMediaUri = async (services: Services, reference: MediaReference): Promise<string> =>
    (await findKeptUri(services, reference)) ?? services.mediaStore.getUrl(reference.storageKey);

/** Like `resolveMediaUri`, but tries the image cache first. */
export const resolveImageUri = (services: Services, reference: MediaReference): Promise<string> =>
    services.imageCache.getUri(reference.storageKey, () => resolveMediaUri(services, reference));
