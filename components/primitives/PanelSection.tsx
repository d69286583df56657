import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import AppText from './AppText';

const PanelSection = ({ title, children }: PropsWithChildren<{ title: string }>): ReactNode => (
    <View style={styles.section}>
        <AppText variant="label" color="textSecondary" role="heading">
            {title}
        </AppText>
        {children}
    </View>
);

export default PanelSection;

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
