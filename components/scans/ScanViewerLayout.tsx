import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import PressableSurface from '@/components/primitives/PressableSurface';
import { useScreenInsets } from '@/context/screenInsets';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

const SIDE_PANEL_WIDTH = 380;
const HANDLE_WIDTH = 36;

type ScanViewerLayoutProps = {
    drawing: ReactNode;
    panelHeader: ReactNode;
    /** Receives the height that the home indicator covers at its lower edge. */
    renderList: (bottomInset: number) => ReactNode;
    footer?: ReactNode;
};

/** The panel is beside the drawing in a landscape window. Otherwise it is below, and a tap or swipe expands it. */
const ScanViewerLayout = ({ drawing, panelHeader, renderList, footer }: ScanViewerLayoutProps): ReactNode => {
    const { isLandscape } = useWindowLayout();
    const { bottom } = useScreenInsets();
    const [isExpanded, setIsExpanded] = useState(false);
    const swipe = Gesture.Pan()
        .enabled(!isLandscape)
        .activeOffsetY([-spacing.md, spacing.md])
        .runOnJS(true)
        .onStart(({ velocityY }) => setIsExpanded(velocityY < 0));

    const coveredHeight = isLandscape ? 0 : bottom;
    const panelStyle = isLandscape
        ? [styles.sidePanel, { marginBottom: Math.max(bottom, spacing.lg) }]
        : [styles.bottomPanel, isExpanded && styles.expandedPanel];
    return (
        <View style={[styles.viewer, isLandscape && styles.sideBySide]}>
            <View style={[styles.drawing, isLandscape && { marginBottom: bottom }]}>{drawing}</View>
            <View style={[styles.panel, panelStyle]}>
                <GestureDetector gesture={swipe}>
                    <View collapsable={false}>
                        {!isLandscape && (
                            <PressableSurface
                                label={isExpanded ? 'Show more of the drawing' : 'Show more measurements'}
                                onPress={() => setIsExpanded(!isExpanded)}
                                style={styles.handleTarget}
                            >
                                <View style={styles.handle} />
                            </PressableSurface>
                        )}
                        {panelHeader}
                    </View>
                </GestureDetector>
                <View style={styles.list}>{renderList(footer ? 0 : coveredHeight)}</View>
                {!!footer && <View style={[styles.footer, { marginBottom: coveredHeight }]}>{footer}</View>}
            </View>
        </View>
    );
};

export default ScanViewerLayout;

const styles = StyleSheet.create({
    viewer: { flex: 1 },
    sideBySide: { flexDirection: 'row' },
    drawing: { flex: 1, overflow: 'hidden' },
    panel: { backgroundColor: colors.card, overflow: 'hidden' },
    sidePanel: { width: SIDE_PANEL_WIDTH, marginRight: spacing.md, paddingTop: spacing.md, borderRadius: radii.sheet },
    bottomPanel: { flexGrow: 0.7, borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
    expandedPanel: { flexGrow: 2.5 },
    handleTarget: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    handle: { width: HANDLE_WIDTH, height: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.border },
    list: { flexGrow: 1, flexBasis: 0 },
    footer: { gap: spacing.md, padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.divider },
});
