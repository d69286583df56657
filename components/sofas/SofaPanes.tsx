import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useScreenInsets } from '@/context/screenInsets';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, spacing } from '@/theme/tokens';

const SIDE_PANEL_WIDTH = 360;

type SofaPanesProps = {
    stage: ReactNode;
    heading: ReactNode;
    options?: ReactNode;
    details: ReactNode;
    footer?: ReactNode;
};

/** The panel is beside the stage in a wide landscape window, and below it otherwise, in two columns where they fit. */
const SofaPanes = ({ stage, heading, options, details, footer }: SofaPanesProps): ReactNode => {
    const { isWide, isLandscape } = useWindowLayout();
    const { bottom } = useScreenInsets();
    const isSideBySide = isWide && isLandscape;
    const hasColumns = isWide && !isLandscape;

    return (
        <View style={[styles.panes, isSideBySide && styles.row, { paddingBottom: bottom + spacing.md }]}>
            <View style={styles.stage}>{stage}</View>
            <View
                style={[
                    styles.panel,
                    isSideBySide ? styles.sidePanel : styles.bottomPanel,
                    hasColumns && styles.columnPanel,
                ]}
            >
                <ScrollView contentContainerStyle={[styles.content, hasColumns && styles.columns]}>
                    <View style={[styles.sections, hasColumns && styles.column]}>
                        {heading}
                        {options}
                    </View>
                    <View style={[styles.sections, hasColumns && styles.column]}>{details}</View>
                </ScrollView>
                {!!footer && <View style={styles.footer}>{footer}</View>}
            </View>
        </View>
    );
};

export default SofaPanes;

const styles = StyleSheet.create({
    panes: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.md },
    row: { flexDirection: 'row' },
    stage: { flex: 1, gap: spacing.sm },
    panel: { borderRadius: radii.card, backgroundColor: colors.card },
    sidePanel: { width: SIDE_PANEL_WIDTH },
    bottomPanel: { height: '42%' },
    columnPanel: { height: '37%' },
    content: { gap: spacing.lg, padding: spacing.lg },
    columns: { flexDirection: 'row', gap: spacing.xxl },
    sections: { gap: spacing.lg },
    column: { flex: 1 },
    footer: { padding: spacing.md, paddingTop: spacing.xs },
});
