import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useForm } from 'react-hook-form';

import ActionButton from '@/components/primitives/ActionButton';
import ControlledTextField from '@/components/primitives/ControlledTextField';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import InlineNotice from '@/components/primitives/InlineNotice';
import LiveRegion from '@/components/primitives/LiveRegion';
import { resetPasswordFormSchema } from '@/domain/forms/authForms';
import { usePasswordReset } from '@/hooks/mutations/usePasswordReset';
import { useGoBack } from '@/hooks/useGoBack';

import AuthScreen from './AuthScreen';
import { EMAIL_INPUT_PROPS } from './emailInputProps';

const ResetPasswordScreen = (): ReactNode => {
    const goBack = useGoBack('/sign-in');
    const reset = usePasswordReset();
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(resetPasswordFormSchema),
        defaultValues: { email: '' },
    });
    const sentText = reset.isSuccess && `If ${reset.variables.email} has an account, the link is on its way.`;
    const submitForm = handleSubmit((values) => {
        if (!reset.isPending) reset.mutate(values);
    });

    return (
        <AuthScreen text="We'll email you a link to choose a new password.">
            <ControlledTextField
                {...EMAIL_INPUT_PROPS}
                control={control}
                name="email"
                label="Email"
                onSubmitEditing={submitForm}
            />
            <ErrorNotice error={reset.error} />
            {sentText && (
                <LiveRegion announcement={sentText}>
                    <InlineNotice tone="success" icon={MailCheck} text={sentText} />
                </LiveRegion>
            )}
            <ActionButton label="Send reset link" isLarge isBusy={reset.isPending} onPress={submitForm} />
            <ActionButton label="Back to sign in" variant="link" onPress={goBack} />
        </AuthScreen>
    );
};

export default ResetPasswordScreen;
