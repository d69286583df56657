import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export const createNativeConnectivity = (): Connectivity => {
    // The default reachability probe calls a third-party host. Firestore's own connection answers that question.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return { subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)) };
};
