import type { QueryClient } from '@tanstack/react-query';
import { onAuthStateChanged } from 'firebase/auth';

import { SIGNED_IN_USER_PATH } from '@/domain/devicePaths';
import { idSchema } from '@/domain/records/fields';
import type { Services } from '@/services/types';

import { clearUserCache } from '../actions/clearUserCache';
import { loadStartFiles } from '../actions/loadStartFiles';
import { readCacheFile, writeCacheFile } from '../deviceFiles';

const SIGNED_IN_USER_FILE = { path: SIGNED_IN_USER_PATH, formatVersion: 1, schema: idSchema.nullable() };

/**
 * Reports the signed-in user's id, or null. Firebase restores a user only after a network request that can take a
 * minute, so the id from the last run is reported first and cached screens open at once. When a user's sign-in ends
 * for any reason, their cache is cleared.
 */
export const subscribeToSignedInUser = (
    services: Services,
    queryClient: QueryClient,
    onUserId: (userId: string | null) => void,
): (() => void) => {
    const { deviceStorage, firebase } = services;
    let lastUserId = readCacheFile(deviceStorage, SIGNED_IN_USER_FILE).then(async (storedUserId) => {
        if (storedUserId === null) return null;
        await loadStartFiles({ queryClient, deviceStorage, userId: storedUserId });
        onUserId(storedUserId);
        return storedUserId;
    });

    return onAuthStateChanged(firebase.auth, (user) => {
        const userId = user?.uid ?? null;
        lastUserId = lastUserId.then(async (previousUserId) => {
            onUserId(userId);
            if (userId === previousUserId) return userId;
            if (previousUserId !== null) await clearUserCache(services, previousUserId);
            await writeCacheFile(deviceStorage, SIGNED_IN_USER_FILE, userId);
            return userId;
        });
    });
};
