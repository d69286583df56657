import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';

import type { TabDefinition } from './tabs';

type TabBarItemProps = { tab: TabDefinition; isSelected: boolean; onPress: () => void };

const TabBarItem = ({ tab, isSelected, onPress }: TabBarItemProps): ReactNode => {
    const { label, icon: Icon, isCentralAction } = tab;
    const { isWide } = useWindowLayout();
    const selectionColor = isSelected ? 'link' : 'textSecondary';
    const color = isCentralAction ? 'text' : selectionColor;

    return (
        <PressableSurface
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={onPress}
            style={isCentralAction ? styles.centralAction : styles.tab}
        >
            <Icon size={sizes.iconLarge} color={colors[color]} />
            {(isWide || !isCentralAction) && (
                <AppText
                    variant={isCentralAction ? 'bodyStrong' : 'micro'}
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                    {label}
                </AppText>
            )}
        </PressableSurface>
    );
};

export default TabBarItem;

const styles = StyleSheet.create({
    tab: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
    centralAction: {
        height: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        marginHorizontal: spacing.sm,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.accent,
    },
});
