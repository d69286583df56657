import { setGlobalOptions } from 'firebase-functions/v2/options';

import { createFunctions } from './createFunctions';
import { createS3ObjectStore, readS3Settings } from './media/createS3ObjectStore';

// These settings come from Secret Manager. The others come from functions/.env.
setGlobalOptions({ secrets: ['LINTEL_S3_SECRET_ACCESS_KEY'] });

module.exports = createFunctions(() => ({
    objectStore: createS3ObjectStore(readS3Settings()),
}));
