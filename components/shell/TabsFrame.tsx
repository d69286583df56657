import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinearGradient } from 'expo-linear-gradient';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenInsetsContext } from '@/context/screenInsets';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { colors, sizes, spacing } from '@/theme/tokens';

import FloatingHeader from './FloatingHeader';
import OfflineBanner from './OfflineBanner';

/** Floats the header over the tabs, and tells their content how much the bars cover. */
const TabsFrame = ({ children }: PropsWithChildren): ReactNode => {
    const safeArea = useSafeAreaInsets();
    const [bannerSize, measureBanner] = useMeasuredSize();
    const headerTop = Math.max(safeArea.top, spacing.sm);
    const top = headerTop + sizes.header + spacing.xs + bannerSize.height;
    const bottom = Math.max(safeArea.bottom, spacing.sm) + sizes.tabBar;
    const insets = useMemo(() => ({ top, bottom }), [top, bottom]);

    return (
        <View style={[styles.frame, { marginLeft: safeArea.left, marginRight: safeArea.right }]}>
            <View style={[styles.header, { paddingTop: headerTop }]}>
                <LinearGradient
                    colors={[colors.page, colors.page, colors.pageClear]}
                    locations={[0, 0.6, 1]}
                    style={StyleSheet.absoluteFill}
                />
                <FloatingHeader />
                <View onLayout={measureBanner}>
                    <OfflineBanner />
                </View>
            </View>
            <ScreenInsetsContext value={insets}>{children}</ScreenInsetsContext>
        </View>
    );
};

export default TabsFrame;

const styles = StyleSheet.create({
    frame: { flex: 1 },
    header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
