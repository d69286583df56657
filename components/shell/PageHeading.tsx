import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { sizes, spacing } from '@/theme/tokens';

/** A tab's title. Its controls sit beside it in a wide window and below it in a narrow one. */
const PageHeading = ({ title, children }: PropsWithChildren<{ title: string }>): ReactNode => {
    const { isWide } = useWindowLayout();
    return (
        <View style={isWide ? styles.row : styles.column}>
            <AppText variant="display" style={isWide && styles.title}>
                {title}
            </AppText>
            {children}
        </View>
    );
};

export default PageHeading;

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: spacing.md,
    },
    column: { gap: spacing.sm },
    title: { flexGrow: 1, paddingVertical: spacing.xs },
});
