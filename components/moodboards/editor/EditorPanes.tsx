import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, spacing } from '@/theme/tokens';

const INSPECTOR_WIDTH = 320;
const MIN_THREE_PANE_WIDTH = 1000;

type EditorPanesProps = PropsWithChildren<{ sidebar: ReactNode; sidebarWidth: number; inspector: ReactNode }>;

/** A sidebar, the canvas and an inspector. In a narrow window the inspector moves below the other two. */
const EditorPanes = ({ sidebar, sidebarWidth, inspector, children }: EditorPanesProps): ReactNode => {
    const hasThreePanes = useWindowLayout().width >= MIN_THREE_PANE_WIDTH;
    return (
        <View style={[styles.panes, hasThreePanes && styles.row]}>
            <View style={[styles.workArea, styles.row]}>
                <View style={[styles.panel, { width: sidebarWidth }]}>{sidebar}</View>
                <View style={styles.canvas}>{children}</View>
            </View>
            <View style={[styles.panel, hasThreePanes ? styles.sideInspector : styles.bottomInspector]}>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.inspectorContent}>
                    {inspector}
                </ScrollView>
            </View>
        </View>
    );
};

export default EditorPanes;

const styles = StyleSheet.create({
    panes: { flex: 1, gap: spacing.md, padding: spacing.md, paddingTop: spacing.xs },
    row: { flexDirection: 'row' },
    workArea: { flex: 1, gap: spacing.md },
    canvas: { flex: 1, gap: spacing.sm },
    panel: { borderRadius: radii.card, backgroundColor: colors.card, overflow: 'hidden' },
    sideInspector: { width: INSPECTOR_WIDTH },
    bottomInspector: { height: '38%' },
    inspectorContent: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
