import type { Auth, User } from 'firebase/auth';

import { DomainError } from '@/domain/errors/DomainError';

/** Waits until Firebase has restored the stored sign-in. */
export const getCurrentUser = async (auth: Auth): Promise<User> => {
    await auth.authStateReady();
    if (auth.currentUser === null) throw new DomainError('unauthenticated', 'auth.currentUser is null');
    return auth.currentUser;
};
