import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';

type ProjectTabBarProps = {
    tabs: { key: string; title: string }[];
    selectedIndex: number;
    onSelect: (index: number) => void;
};

const ProjectTabBar = ({ tabs, selectedIndex, onSelect }: ProjectTabBarProps): ReactNode => {
    const { isWide, margin } = useWindowLayout();
    return (
        <View style={[styles.bar, { marginHorizontal: margin }]}>
            <ScrollView
                horizontal
                role="tablist"
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={isWide ? styles.wideTabs : styles.narrowTabs}
            >
                {tabs.map(({ key, title }, index) => (
                    <PressableSurface
                        key={key}
                        label={title}
                        role="tab"
                        aria-selected={index === selectedIndex}
                        onPress={() => onSelect(index)}
                        style={styles.tab}
                    >
                        <AppText
                            variant={isWide ? 'headline' : 'label'}
                            color={index === selectedIndex ? 'text' : 'textSecondary'}
                            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                        >
                            {title}
                        </AppText>
                        {index === selectedIndex && <View style={styles.indicator} />}
                    </PressableSurface>
                ))}
            </ScrollView>
        </View>
    );
};

export default ProjectTabBar;

const styles = StyleSheet.create({
    bar: { borderBottomWidth: 1, borderBottomColor: colors.divider },
    narrowTabs: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs },
    wideTabs: { gap: spacing.xxl },
    tab: { height: sizes.touchTarget, minWidth: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
    indicator: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        height: spacing.xs,
        borderRadius: radii.pill,
        backgroundColor: colors.link,
    },
});
