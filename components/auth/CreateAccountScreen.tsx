import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import ActionButton from '@/components/primitives/ActionButton';
import ControlledTextField from '@/components/primitives/ControlledTextField';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import { createAccountFormSchema } from '@/domain/forms/authForms';
import { MIN_PASSWORD_LENGTH } from '@/domain/limits';
import { useCreateAccount } from '@/hooks/mutations/useCreateAccount';
import { useGoBack } from '@/hooks/useGoBack';

import AuthScreen from './AuthScreen';
import { EMAIL_INPUT_PROPS } from './emailInputProps';

const CreateAccountScreen = (): ReactNode => {
    const goBack = useGoBack('/sign-in');
    const createAccount = useCreateAccount();
    const { control, handleSubmit, setFocus } = useForm({
        resolver: zodResolver(createAccountFormSchema),
        defaultValues: { name: '', email: '', password: '' },
    });
    const submitForm = handleSubmit((values) => {
        if (!createAccount.isPending) createAccount.mutate(values);
    });

    return (
        <AuthScreen text="One account for your phone, tablet and the web.">
            <ControlledTextField
                control={control}
                name="name"
                label="Name"
                autoComplete="name"
                autoCapitalize="words"
                enterKeyHint="next"
                onSubmitEditing={() => setFocus('email')}
            />
            <ControlledTextField
                {...EMAIL_INPUT_PROPS}
                control={control}
                name="email"
                label="Email"
                enterKeyHint="next"
                onSubmitEditing={() => setFocus('password')}
            />
            <ControlledTextField
                control={control}
                name="password"
                label="Password"
                hintText={`At least ${MIN_PASSWORD_LENGTH} characters.`}
                secureTextEntry
                autoCapitalize="none"
                autoComplete="new-password"
                onSubmitEditing={submitForm}
            />
            <ErrorNotice error={createAccount.error} />
            <ActionButton label="Create account" isLarge isBusy={createAccount.isPending} onPress={submitForm} />
            <ActionButton label="I already have an account" variant="link" onPress={goBack} />
        </AuthScreen>
    );
};

export default CreateAccountScreen;
