import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import signInPicture from '@/assets/sign-in.jpg';
import AppText from '@/components/primitives/AppText';
import LintelLogo from '@/components/shell/LintelLogo';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, sizes, spacing } from '@/theme/tokens';

const MIN_PICTURE_HEIGHT = 160;

/** The frame of the signed-out screens: a picture above the form, or beside it in a wide landscape window. */
const AuthScreen = ({ text, children }: PropsWithChildren<{ text: string }>): ReactNode => {
    const { isWide, isLandscape } = useWindowLayout();
    const { bottom, right } = useSafeAreaInsets();
    const isSideBySide = isWide && isLandscape;

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            {isSideBySide && <Image source={signInPicture} style={styles.sidePicture} />}
            <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scroll}
                contentContainerStyle={[styles.content, { paddingRight: right }]}
            >
                {!isSideBySide && (
                    <View style={styles.topPicture}>
                        <Image source={signInPicture} style={StyleSheet.absoluteFill} />
                        <LinearGradient
                            colors={[colors.pageClear, colors.page]}
                            locations={[0.4, 1]}
                            style={StyleSheet.absoluteFill}
                        />
                    </View>
                )}
                <View style={[styles.form, { paddingBottom: bottom + spacing.xl }]}>
                    <View style={styles.heading}>
                        <LintelLogo isLarge />
                        <AppText color="textSecondary">{text}</AppText>
                    </View>
                    {children}
                </View>
            </ScrollView>
        </KeyboardAvoidingView>
    );
};

export default AuthScreen;

const styles = StyleSheet.create({
    screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
    sidePicture: { flex: 1.25 },
    scroll: { flex: 1 },
    content: { flexGrow: 1, justifyContent: 'center' },
    topPicture: { flexGrow: 1, minHeight: MIN_PICTURE_HEIGHT, marginBottom: -spacing.xxl * 2 },
    form: { width: '100%', maxWidth: sizes.formWidth, alignSelf: 'center', gap: spacing.md, padding: spacing.xl },
    heading: { gap: spacing.xs, marginBottom: spacing.xs },
});
