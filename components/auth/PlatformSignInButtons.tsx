import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionButton from '@/components/primitives/ActionButton';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import { useServices } from '@/context/services';
import { SIGN_IN_PROVIDER_NAMES } from '@/domain/signIn';
import { usePlatformSignIn } from '@/hooks/mutations/usePlatformSignIn';
import { spacing } from '@/theme/tokens';

const PlatformSignInButtons = (): ReactNode => {
    const { providers } = useServices().platformSignIn;
    const signIn = usePlatformSignIn();
    if (providers.length === 0) return null;

    return (
        <>
            <View style={styles.buttons}>
                {providers.map((provider) => (
                    <ActionButton
                        key={provider}
                        label={SIGN_IN_PROVIDER_NAMES[provider]}
                        variant="secondary"
                        isBusy={signIn.isPending && signIn.variables === provider}
                        isDisabled={signIn.isPending}
                        onPress={() => signIn.mutate(provider)}
                        style={styles.button}
                    />
                ))}
            </View>
            <ErrorNotice error={signIn.error} />
        </>
    );
};

export default PlatformSignInButtons;

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: spacing.sm }, button: { flex: 1 } });
