import type { SignInProvider } from '@/domain/signIn';

export type PlatformSignIn = {
    /** The providers that this build is configured for. */
    providers: SignInProvider[];
    /** Resolves quietly when the user cancels. `onName` gets a name that Firebase will not know, before it signs in. */
    signIn(provider: SignInProvider, onName: (name: string) => void): Promise<void>;
    /**
     * Prepares the account's deletion: signs the current user in again and, for Apple, revokes Lintel's access to their
     * Apple Account. Resolves to false when the user cancels.
     */
    reauthenticateForDeletion(provider: SignInProvider): Promise<boolean>;
};
