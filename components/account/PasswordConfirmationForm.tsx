import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { CURRENT_PASSWORD_INPUT_PROPS } from '@/components/auth/passwordInputProps';
import ActionButton from '@/components/primitives/ActionButton';
import ControlledTextField from '@/components/primitives/ControlledTextField';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import { signInFormSchema } from '@/domain/forms/authForms';
import { usePasswordReauthentication } from '@/hooks/mutations/usePasswordReauthentication';

const passwordFormSchema = signInFormSchema.pick({ password: true });

type PasswordConfirmationFormProps = { submitLabel: string; isBusy: boolean; onReauthenticated: () => void };

const PasswordConfirmationForm = ({
    submitLabel,
    isBusy,
    onReauthenticated,
}: PasswordConfirmationFormProps): ReactNode => {
    const reauthentication = usePasswordReauthentication();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(passwordFormSchema),
        defaultValues: { password: '' },
    });
    const isSubmitting = isBusy || reauthentication.isPending;
    const submitForm = handleSubmit(({ password }) => {
        if (!isSubmitting) reauthentication.mutate(password, { onSuccess: () => onReauthenticated() });
    });

    return (
        <>
            <ControlledTextField
                control={control}
                name="password"
                label="Password"
                {...CURRENT_PASSWORD_INPUT_PROPS}
                onSubmitEditing={submitForm}
            />
            <ErrorNotice error={reauthentication.error} />
            <ActionButton label={submitLabel} variant="danger" isLarge isBusy={isSubmitting} onPress={submitForm} />
        </>
    );
};

export default PasswordConfirmationForm;
