import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { AiProcessor } from './ai/AiProcessor';
import type { JobQueue } from './jobs/JobQueue';
import type { ObjectStore } from './media/ObjectStore';

/** The outside services that an entry point hands to `createFunctions`. */
export type ExternalDependencies = {
    aiProcessor: AiProcessor;
    ffmpegPath: string;
    objectStore: ObjectStore;
};

export type Dependencies = ExternalDependencies & {
    auth: Auth;
    firestore: Firestore;
    jobQueue: JobQueue;
};
