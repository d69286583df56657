import { createS3ObjectStore, readS3Settings } from '@/functions/src/media/createS3ObjectStore';

import { testObjectStoreContract } from '../support/objectStoreContract';

// Takes the address and keys of a scratch bucket from the LINTEL_S3_* settings, and leaves its objects there.
testObjectStoreContract(createS3ObjectStore(readS3Settings()));
