import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import { spacing } from '@/theme/tokens';

const RequestSection = ({ title, children }: PropsWithChildren<{ title: string }>): ReactNode => (
    <View style={styles.section}>
        <AppText variant="label" color="textSecondary" role="heading">
            {title}
        </AppText>
        {children}
    </View>
);

export default RequestSection;

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
