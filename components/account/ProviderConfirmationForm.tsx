import type { ReactNode } from 'react';

import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import { SIGN_IN_PROVIDER_NAMES, type SignInProvider } from '@/domain/signIn';
import { useProviderReauthentication } from '@/hooks/mutations/useProviderReauthentication';

type ProviderConfirmationFormProps = {
    provider: SignInProvider;
    submitLabel: string;
    isBusy: boolean;
    /** Asked before the provider's page opens, because signing in there also revokes Lintel's access. */
    confirmDeletion: () => Promise<boolean>;
    onReauthenticated: () => void;
};

const ProviderConfirmationForm = ({
    provider,
    submitLabel,
    isBusy,
    confirmDeletion,
    onReauthenticated,
}: ProviderConfirmationFormProps): ReactNode => {
    const reauthentication = useProviderReauthentication();

    const submitForm = async (): Promise<void> => {
        if (!(await confirmDeletion())) return;
        reauthentication.mutate(provider, {
            onSuccess: (isReauthenticated) => isReauthenticated && onReauthenticated(),
        });
    };

    return (
        <>
            <AppText color="textSecondary">
                {`You'll sign in with ${SIGN_IN_PROVIDER_NAMES[provider]} once more to confirm that it's you.`}
            </AppText>
            <ErrorNotice error={reauthentication.error} />
            <ActionButton
                label={submitLabel}
                variant="danger"
                isLarge
                isBusy={isBusy || reauthentication.isPending}
                onPress={submitForm}
            />
        </>
    );
};

export default ProviderConfirmationForm;
