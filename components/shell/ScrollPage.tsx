import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { useScrollToTop } from 'expo-router';

import { useScreenInsets } from '@/context/screenInsets';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { sizes, spacing } from '@/theme/tokens';

/** A scrolling column of sections, clear of the bars and the keyboard. Readable width unless `isFullWidth`. */
const ScrollPage = ({ isFullWidth = false, children }: PropsWithChildren<{ isFullWidth?: boolean }>): ReactNode => {
    const scrollRef = useRef<ScrollView>(null);
    const insets = useScreenInsets();
    const { margin } = useWindowLayout();
    useScrollToTop(scrollRef);

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
            <ScrollView
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{
                    flexGrow: 1,
                    paddingTop: insets.top + spacing.md,
                    paddingBottom: insets.bottom + spacing.xl,
                    paddingHorizontal: margin,
                }}
            >
                <View style={[styles.column, !isFullWidth && styles.readable]}>{children}</View>
            </ScrollView>
        </KeyboardAvoidingView>
    );
};

export default ScrollPage;

const styles = StyleSheet.create({
    page: { flex: 1 },
    column: { flexGrow: 1, width: '100%', alignSelf: 'center', gap: spacing.lg },
    readable: { maxWidth: sizes.readableWidth },
});
