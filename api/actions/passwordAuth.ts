import {
    createUserWithEmailAndPassword,
    sendPasswordResetEmail,
    signInWithEmailAndPassword,
    signOut,
    updateProfile,
} from 'firebase/auth';

import type { CreateAccountValues, ResetPasswordValues, SignInValues } from '@/domain/forms/authForms';
import type { Backend } from '@/services/types';

import { convertFirebaseError, throwDomainError } from '../convertFirebaseError';

export const signInWithPassword = async ({ firebase }: Backend, { email, password }: SignInValues): Promise<void> => {
    await signInWithEmailAndPassword(firebase.auth, email, password).catch(throwDomainError);
};

export const createAccount = async (
    { firebase }: Backend,
    { name, email, password }: CreateAccountValues,
): Promise<void> => {
    const { user } = await createUserWithEmailAndPassword(firebase.auth, email, password).catch(throwDomainError);
    await updateProfile(user, { displayName: name }).catch(throwDomainError);
};

/** Succeeds for an unknown email too, so that the form does not reveal who has an account. */
export const requestPasswordReset = ({ firebase }: Backend, { email }: ResetPasswordValues): Promise<void> =>
    sendPasswordResetEmail(firebase.auth, email).catch((error: unknown) => {
        if (convertFirebaseError(error).code !== 'wrong_credentials') throwDomainError(error);
    });

export const signOutUser = ({ firebase }: Backend): Promise<void> => signOut(firebase.auth);
