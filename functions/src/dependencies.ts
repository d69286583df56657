import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Store } from '@/domain/records/billing';

import type { AiProcessor } from './ai/AiProcessor';
import type { PurchaseVerifier } from './billing/PurchaseVerifier';
import type { JobQueue } from './jobs/JobQueue';
import type { ObjectStore } from './media/ObjectStore';

/** The outside services that an entry point hands to `createFunctions`. */
export type ExternalDependencies = {
    aiProcessor: AiProcessor;
    /** The native app's bundle id and package name, which is also its URL scheme. */
    applicationId: string;
    ffmpegPath: string;
    objectStore: ObjectStore;
    purchaseVerifiers: Record<Store, PurchaseVerifier>;
};

export type Dependencies = ExternalDependencies & {
    auth: Auth;
    firestore: Firestore;
    jobQueue: JobQueue;
};
