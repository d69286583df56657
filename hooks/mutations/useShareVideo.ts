import { resolveMediaUri } from '@/api/queries/resolveMediaUri';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import { createFileName } from '@/util/fileNames';

import { useDeviceMutation } from './useDeviceMutation';
import type { Mutation } from './useOnlineMutation';

type SharedVideo = { storageKey: string; name: string };

/** Works offline for a video that is kept on the device. `name` becomes the file's name. */
export const useShareVideo = (): Mutation<SharedVideo> => {
    const services = useServices();
    const { userId, workspaceId } = useCurrentWorkspace();
    return useDeviceMutation(async ({ storageKey, name }: SharedVideo) =>
        services.fileExporter.shareFile({
            fileName: createFileName(name, 'mp4'),
            contentType: 'video/mp4',
            uri: await resolveMediaUri(services, { userId, workspaceId, storageKey }),
        }),
    );
};
