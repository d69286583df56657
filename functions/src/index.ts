import { setGlobalOptions } from 'firebase-functions/v2/options';

import { createHttpAiProcessor } from './ai/createHttpAiProcessor';
import { readProcessorSettings } from './ai/processorSettings';
import { createPurchaseVerifiers } from './billing/createPurchaseVerifiers';
import { createFunctions } from './createFunctions';
import { createS3ObjectStore, readS3Settings } from './media/createS3ObjectStore';
import { findSetting, getRequiredSetting } from './settings';

// These settings come from Secret Manager. The others come from functions/.env.
setGlobalOptions({ secrets: ['LINTEL_AI_API_KEY', 'LINTEL_S3_SECRET_ACCESS_KEY'] });

module.exports = createFunctions(
    () => ({
        aiProcessor: createHttpAiProcessor(readProcessorSettings()),
        applicationId: getRequiredSetting('LINTEL_APPLICATION_ID'),
        ffmpegPath: findSetting('LINTEL_FFMPEG_PATH') ?? 'ffmpeg',
        objectStore: createS3ObjectStore(readS3Settings()),
        purchaseVerifiers: createPurchaseVerifiers(getRequiredSetting('LINTEL_APPLICATION_ID')),
    }),
    { maxConcurrentJobCount: 20 },
);
