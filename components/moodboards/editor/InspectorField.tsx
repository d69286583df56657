import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import { spacing } from '@/theme/tokens';

type InspectorFieldProps = PropsWithChildren<{ label: string; hintText?: string }>;

const InspectorField = ({ label, hintText, children }: InspectorFieldProps): ReactNode => (
    <View style={styles.field}>
        <View style={styles.header}>
            <AppText variant="label">{label}</AppText>
            <AppText variant="caption" color="textSecondary" isTabular>
                {hintText}
            </AppText>
        </View>
        {children}
    </View>
);

export default InspectorField;

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    header: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
});
