import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import OfflineBanner from '@/components/shell/OfflineBanner';
import { ListPaneContext } from '@/context/listPane';
import { ScreenInsetsContext } from '@/context/screenInsets';
import type { LiveRecord } from '@/hooks/live/types';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, sizes, spacing } from '@/theme/tokens';

import ProjectHero from './ProjectHero';
import ProjectTabView from './ProjectTabView';
import { useCollapseOnScroll } from './useCollapseOnScroll';

export const SIDE_HERO_WIDTH_FRACTION = 0.36;
const TOP_HERO_HEIGHT_FRACTION = 0.4;

type ProjectLayoutProps = { project: LiveRecord<'projects'>; tabKey: string | undefined };

/** The cover stands beside the tabs in landscape. In portrait it lies above them, and folds up when a list scrolls. */
const ProjectLayout = ({ project, tabKey }: ProjectLayoutProps): ReactNode => {
    const { width, height, isLandscape } = useWindowLayout();
    const { top, bottom, right } = useSafeAreaInsets();
    const barHeight = top + sizes.touchTarget + 2 * spacing.sm;
    const collapseDistance = height * TOP_HERO_HEIGHT_FRACTION - barHeight;
    const { isCollapsed, progress, handleScroll } = useCollapseOnScroll({
        listKey: tabKey ?? '',
        collapseDistance,
        isEnabled: !isLandscape,
    });

    const heroWidth = isLandscape ? width * SIDE_HERO_WIDTH_FRACTION : width;
    const paneWidth = isLandscape ? width - heroWidth - right : width;
    const listPane = useMemo(() => ({ width: paneWidth, onScroll: handleScroll }), [paneWidth, handleScroll]);
    const insets = useMemo(() => ({ top: 0, bottom }), [bottom]);
    const heroStyle = useAnimatedStyle(() => ({
        height: isLandscape ? height : barHeight + collapseDistance * (1 - progress.get()),
    }));

    return (
        <View style={[styles.screen, isLandscape && styles.row]}>
            <Animated.View style={[{ width: heroWidth }, heroStyle]}>
                <ProjectHero
                    project={project}
                    isBeside={isLandscape}
                    isCollapsed={isCollapsed}
                    collapseProgress={progress}
                />
            </Animated.View>
            <View style={[styles.pane, isLandscape && { paddingTop: top + spacing.sm, paddingRight: right }]}>
                <OfflineBanner />
                <ScreenInsetsContext value={insets}>
                    <ListPaneContext value={listPane}>
                        <ProjectTabView project={project} tabKey={tabKey} width={paneWidth} />
                    </ListPaneContext>
                </ScreenInsetsContext>
            </View>
        </View>
    );
};

export default ProjectLayout;

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    row: { flexDirection: 'row' },
    pane: { flex: 1 },
});
