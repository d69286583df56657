import { indexedDBLocalPersistence, type Dependencies as AuthOptions } from 'firebase/auth';

export const getBrowserAuthOptions = (): AuthOptions => ({ persistence: indexedDBLocalPersistence });
