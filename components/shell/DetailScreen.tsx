import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@/components/primitives/AppText';
import IconButton from '@/components/primitives/IconButton';
import { FontScaleLimitContext } from '@/context/fontScaleLimit';
import { ScreenInsetsContext } from '@/context/screenInsets';
import { useGoBack } from '@/hooks/useGoBack';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens';

import OfflineBanner from './OfflineBanner';

type DetailScreenProps = PropsWithChildren<{
    title: string;
    subtitle?: string;
    actions?: ReactNode;
    /** Replaces the Back button's default of going back. */
    onBack?: () => void;
}>;

/** The frame of a pushed screen: Back, a title and actions on a neutral surround, without the floating bars. */
const DetailScreen = ({ title, subtitle, actions, onBack, children }: DetailScreenProps): ReactNode => {
    const { top, bottom, left, right } = useSafeAreaInsets();
    const insets = useMemo(() => ({ top: 0, bottom }), [bottom]);
    const goBack = useGoBack();

    return (
        <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
            <View style={styles.bar}>
                <IconButton label="Back" icon={ChevronLeft} onPress={onBack ?? goBack} />
                <View style={styles.titles}>
                    <AppText
                        variant="headline"
                        role="heading"
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                    >
                        {title}
                    </AppText>
                    {!!subtitle && (
                        <AppText
                            variant="caption"
                            color="textSecondary"
                            numberOfLines={1}
                            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                        >
                            {subtitle}
                        </AppText>
                    )}
                </View>
                <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>{actions}</FontScaleLimitContext>
            </View>
            <OfflineBanner />
            <ScreenInsetsContext value={insets}>{children}</ScreenInsetsContext>
        </View>
    );
};

export default DetailScreen;

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
    },
    titles: { flex: 1, marginLeft: spacing.xs },
});
