import { getUserDirectory } from '@/domain/devicePaths';
import type { Services } from '@/services/types';
import { showSuccessToast } from '@/util/toasts';

import type { LiveQueryStore } from '../live/createLiveQueryStore';
import { signOutUser } from './passwordAuth';

/** Signs out and, unlike a plain sign-out, also removes the user's pending scans and drafts. */
export const clearDeletedAccount = async (services: Services, store: LiveQueryStore): Promise<void> => {
    store.stopListeners();
    await signOutUser(services);
    await services.deviceStorage.remove(getUserDirectory(store.userId));
    showSuccessToast('Your account has been deleted');
};
