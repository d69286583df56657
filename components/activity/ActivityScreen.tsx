import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListPaneContext } from '@/context/listPane';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { sizes, spacing } from '@/theme/tokens';

import ActivityList from './ActivityList';
import ActivitySidePanel from './ActivitySidePanel';

const MIN_PANEL_WIDTH = 340;

const ActivityScreen = (): ReactNode => {
    const { width, margin, isWide } = useWindowLayout();
    if (!isWide) return <ActivityList />;

    const listWidth = Math.min(width - MIN_PANEL_WIDTH, sizes.readableWidth + 2 * margin);
    return (
        <View style={styles.screen}>
            <View style={{ width: listWidth }}>
                <ListPaneContext value={{ width: listWidth }}>
                    <ActivityList />
                </ListPaneContext>
            </View>
            <View style={[styles.panel, { marginLeft: -margin }]}>
                <ActivitySidePanel />
            </View>
        </View>
    );
};

export default ActivityScreen;

const styles = StyleSheet.create({
    screen: { flex: 1, flexDirection: 'row' },
    // The top padding matches the list's heading, so both columns start level.
    panel: { flex: 1, paddingTop: sizes.touchTarget + spacing.md },
});
