import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';

import { useCurrentWorkspace } from '@/context/workspace';
import { colors, radii, shadows, sizes, spacing } from '@/theme/tokens';

import TabBarItem from './TabBarItem';
import { getVisibleTabs } from './tabs';

const FloatingTabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactNode => {
    const tabs = getVisibleTabs(useCurrentWorkspace());
    const focusedRouteName = state.routes[state.index]?.name;
    // A phone reaches Activity through More, so More stays selected there.
    const selectedRouteName = tabs.some(({ routeName }) => routeName === focusedRouteName) ? focusedRouteName : 'more';

    const selectTab = (routeName: string): void => {
        const route = state.routes.find(({ name }) => name === routeName);
        // The focused tab's list hears this event and scrolls to the top.
        navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
        if (routeName !== focusedRouteName) navigation.navigate(routeName);
    };

    return (
        <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
            <LinearGradient colors={[colors.pageClear, colors.page]} style={styles.fade} />
            <View role="tablist" style={styles.bar}>
                {tabs.map((tab) => (
                    <TabBarItem
                        key={tab.routeName}
                        tab={tab}
                        isSelected={tab.routeName === selectedRouteName}
                        onPress={() => selectTab(tab.routeName)}
                    />
                ))}
            </View>
        </View>
    );
};

export default FloatingTabBar;

const styles = StyleSheet.create({
    container: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        alignItems: 'center',
        paddingHorizontal: spacing.sm,
        pointerEvents: 'box-none',
    },
    fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    bar: {
        width: '100%',
        maxWidth: sizes.readableWidth,
        height: sizes.tabBar,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.card,
        boxShadow: shadows.floating,
    },
});
