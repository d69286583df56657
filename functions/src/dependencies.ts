import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { ObjectStore } from './media/ObjectStore';

/** The outside services that an entry point hands to `createFunctions`. */
export type ExternalDependencies = {
    objectStore: ObjectStore;
};

export type Dependencies = ExternalDependencies & {
    auth: Auth;
    firestore: Firestore;
};
