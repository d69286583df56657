import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';

import ActionButton from '@/components/primitives/ActionButton';
import ControlledTextField from '@/components/primitives/ControlledTextField';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import { signInFormSchema } from '@/domain/forms/authForms';
import { usePasswordSignIn } from '@/hooks/mutations/usePasswordSignIn';

import AuthScreen from './AuthScreen';
import { EMAIL_INPUT_PROPS } from './emailInputProps';
import { CURRENT_PASSWORD_INPUT_PROPS } from './passwordInputProps';
import PlatformSignInButtons from './PlatformSignInButtons';

const SignInScreen = (): ReactNode => {
    const router = useRouter();
    const signIn = usePasswordSignIn();
    const { control, handleSubmit, setFocus } = useForm({
        resolver: zodResolver(signInFormSchema),
        defaultValues: { email: '', password: '' },
    });
    const submitForm = handleSubmit((values) => {
        if (!signIn.isPending) signIn.mutate(values);
    });

    return (
        <AuthScreen text="Every project, from site to sign-off.">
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
                {...CURRENT_PASSWORD_INPUT_PROPS}
                onSubmitEditing={submitForm}
            />
            <ErrorNotice error={signIn.error} />
            <ActionButton label="Sign in" isLarge isBusy={signIn.isPending} onPress={submitForm} />
            <PlatformSignInButtons />
            <View style={styles.links}>
                <ActionButton label="Create account" variant="link" onPress={() => router.push('/create-account')} />
                <ActionButton label="Forgot password?" variant="link" onPress={() => router.push('/reset-password')} />
            </View>
        </AuthScreen>
    );
};

export default SignInScreen;

const styles = StyleSheet.create({
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
