import { EmailAuthProvider, reauthenticateWithCredential } from 'firebase/auth';

import { DomainError } from '@/domain/errors/DomainError';
import type { Backend } from '@/services/types';

import { throwDomainError } from '../convertFirebaseError';
import { getCurrentUser } from '../queries/getCurrentUser';

/** Renews the sign-in time in the user's ID token, which the server checks before it deletes an account. */
export const reauthenticateWithPassword = async ({ firebase }: Backend, password: string): Promise<void> => {
    const user = await getCurrentUser(firebase.auth);
    if (!user.email) throw new DomainError('unauthenticated', 'currentUser has no email');
    await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password)).catch(
        throwDomainError,
    );
};
