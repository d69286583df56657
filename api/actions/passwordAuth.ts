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

/** With `mayExist`, an earlier attempt got no reply, so an account with this email and password is its result. */
export const createAccount = async (
    { firebase: { auth } }: Backend,
    { name, email, password }: CreateAccountValues,
    { mayExist }: { mayExist: boolean },
): Promise<void> => {
    const { user } = await createUserWithEmailAndPassword(auth, email, password)
        .catch((error: unknown) => {
            if (!mayExist || convertFirebaseError(error).code !== 'email_in_use') throw error;
            return signInWithEmailAndPassword(auth, email, password);
        })
        .catch(throwDomainError);
    // The account exists by now. `displayName` only names it if the app closes before `initializeAccount` has run.
    await updateProfile(user, { displayName: name }).catch(console.warn);
};

/** Succeeds for an unknown email too, so that the form does not reveal who has an account. */
export const requestPasswordReset = ({ firebase }: Backend, { email }: ResetPasswordValues): Promise<void> =>
    sendPasswordResetEmail(firebase.auth, email).catch((error: unknown) => {
        if (convertFirebaseError(error).code !== 'wrong_credentials') throwDomainError(error);
    });

export const signOutUser = ({ firebase }: Backend): Promise<void> => signOut(firebase.auth);
