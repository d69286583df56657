import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import type { FactRow } from '@/domain/sofas/fit/describeFit';
import { spacing } from '@/theme/tokens';

const FactList = ({ rows }: { rows: FactRow[] }): ReactNode =>
    rows.map(({ label, value, isProblem }) => (
        <View key={label} accessible style={styles.row}>
            <AppText style={styles.label}>{label}</AppText>
            <AppText variant="caption" color={isProblem ? 'warning' : 'textSecondary'} isTabular>
                {value}
            </AppText>
        </View>
    ));

export default FactList;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    label: { flex: 1 },
});
