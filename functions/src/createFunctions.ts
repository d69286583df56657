import { once } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/v2/core';

import { createAccountDeletionTrigger } from './accounts/completeAccountDeletion';
import { createAppleSignInRelay } from './accounts/createAppleSignInRelay';
import { createMemberNameTrigger } from './accounts/syncMemberNames';
import { createActivityTriggers } from './activity/createActivityTriggers';
import { createStoreNotificationEndpoint } from './billing/storeNotifications';
import { createCleanupSchedule } from './cleanup/resumeCleanups';
import type { Dependencies, ExternalDependencies } from './dependencies';
import { createJobFunctions, createTaskJobQueue } from './jobs/createJobFunctions';
import { createUploadCleanupSchedule } from './media/deleteAbandonedUploads';
import { createOperationCallable } from './operations/createOperationCallable';

/**
 * Returns every deployed function by name. `createExternalDependencies` runs when an instance starts, not while the
 * Firebase CLI lists the functions, because settings and secrets are unavailable then.
 */
export const createFunctions = (
    createExternalDependencies: () => ExternalDependencies,
    { maxConcurrentJobCount }: { maxConcurrentJobCount: number },
): Record<string, unknown> => {
    const app = initializeApp();
    const getDependencies = once((): Dependencies => ({
        ...createExternalDependencies(),
        auth: getAuth(app),
        firestore: getFirestore(app),
        jobQueue: createTaskJobQueue(app),
    }));
    onInit(getDependencies);

    return {
        runOperation: createOperationCallable(getDependencies),
        completeAccountDeletion: createAccountDeletionTrigger(getDependencies),
        deleteAbandonedUploads: createUploadCleanupSchedule(getDependencies),
        ...createJobFunctions(getDependencies, maxConcurrentJobCount),
        receiveAppStoreNotification: createStoreNotificationEndpoint(getDependencies, 'apple'),
        receiveGooglePlayNotification: createStoreNotificationEndpoint(getDependencies, 'google'),
        relayAppleSignIn: createAppleSignInRelay(getDependencies),
        resumeCleanups: createCleanupSchedule(getDependencies),
        syncMemberNames: createMemberNameTrigger(getDependencies),
        ...createActivityTriggers(getDependencies),
    };
};
