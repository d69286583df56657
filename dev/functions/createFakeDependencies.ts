import type { ExternalDependencies } from '@/functions/src/dependencies';

import { getFileServerConfig } from '../fileServer/config';
import { createFakeAiProcessor } from './createFakeAiProcessor';
import { createFakeObjectStore } from './createFakeObjectStore';
import { createFakePurchaseVerifier } from './createFakePurchaseVerifier';

const DEFAULT_PROCESSOR_DELAY_MS = 4000;

export const createFakeDependencies = (): ExternalDependencies => ({
    aiProcessor: createFakeAiProcessor(Number(process.env.LINTEL_PROCESSOR_DELAY_MS ?? DEFAULT_PROCESSOR_DELAY_MS)),
    applicationId: 'app.lintel.dev',
    ffmpegPath: 'ffmpeg',
    objectStore: createFakeObjectStore(getFileServerConfig()),
    purchaseVerifiers: { apple: createFakePurchaseVerifier(), google: createFakePurchaseVerifier() },
});
