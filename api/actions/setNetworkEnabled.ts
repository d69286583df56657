import { disableNetwork, enableNetwork } from 'firebase/firestore';

import type { Backend } from '@/services/types';

/**
 * Firestore gets no network events on a device. Left alone, it takes up to a minute to notice a new connection.
 * Enable it only after disabling it: otherwise it opens a second stream, and then fails an assertion on every call.
 */
export const setNetworkEnabled = ({ firebase }: Backend, isEnabled: boolean): Promise<void> =>
    isEnabled ? enableNetwork(firebase.firestore) : disableNetwork(firebase.firestore);
