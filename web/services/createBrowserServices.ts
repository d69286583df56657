import { createHttpMediaStore } from '@/services/createHttpMediaStore';
import { createPhotoImporter } from '@/services/createPhotoImporter';
import type { Backend, Services } from '@/services/types';

import { uploadBrowserFile } from './blobs';
import { createBrowserConnectivity } from './createBrowserConnectivity';
import { createBrowserDeviceStorage } from './createBrowserDeviceStorage';
import { createBrowserFileExporter } from './createBrowserFileExporter';
import { createBrowserImageCache } from './createBrowserImageCache';
import { createBrowserPageExit } from './createBrowserPageExit';
import { createBrowserPlatformSignIn } from './createBrowserPlatformSignIn';
import { pickBrowserPhotos } from './pickBrowserPhotos';

export const createBrowserServices = (backend: Backend): Services => ({
    ...backend,
    billing: null,
    connectivity: createBrowserConnectivity(),
    deviceStorage: createBrowserDeviceStorage(),
    fileExporter: createBrowserFileExporter(),
    imageCache: createBrowserImageCache(),
    mediaStore: createHttpMediaStore(backend, uploadBrowserFile),
    pageExit: createBrowserPageExit(),
    photoImporter: createPhotoImporter(pickBrowserPhotos),
    platformSignIn: createBrowserPlatformSignIn(backend.firebase.auth),
    roomScanner: null,
});
