import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createS3ObjectStore, readS3Settings } from '@/functions/src/media/createS3ObjectStore';
import { getRequiredSetting } from '@/functions/src/settings';

import { runImportCommand } from './catalog/runImportCommand';

void runImportCommand(() => ({
    objectStore: createS3ObjectStore(readS3Settings()),
    firestore: getFirestore(initializeApp({ projectId: getRequiredSetting('LINTEL_FIREBASE_PROJECT_ID') })),
}));
