import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import type { Offer } from '@/domain/billing/offers';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing } from '@/theme/tokens';
import { formatCount, formatNumber } from '@/util/text';

const MIN_WIDTH = 88;

type PackCardProps = { pack: Offer; savingPercent: number; isBusy: boolean; isDisabled: boolean; onPress: () => void };

const PackCard = ({ pack, savingPercent, isBusy, isDisabled, onPress }: PackCardProps): ReactNode => {
    const { fontScale } = useWindowDimensions();
    return (
        <PressableSurface
            label={`Buy ${formatCount(pack.credits, 'credit')} for ${pack.displayPrice}`}
            aria-busy={isBusy}
            isDisabled={isDisabled}
            onPress={onPress}
            style={[styles.card, { flexBasis: MIN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }]}
        >
            <View style={styles.amount}>
                <AppText variant="title" role="none">
                    {formatNumber(pack.credits)}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                    credits
                </AppText>
                <AppText variant="label" color={savingPercent > 0 ? 'success' : 'textSecondary'} isCentered>
                    {savingPercent > 0 ? `Save ${savingPercent}%` : 'Starter'}
                </AppText>
            </View>
            <View style={styles.price}>
                {isBusy ? (
                    <ActivityIndicator color={colors.text} />
                ) : (
                    <AppText variant="bodyStrong" isCentered isTabular>
                        {pack.displayPrice}
                    </AppText>
                )}
            </View>
        </PressableSurface>
    );
};

export default PackCard;

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: spacing.md, padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.card },
    amount: { flexGrow: 1, alignItems: 'center', paddingTop: spacing.sm },
    price: {
        minHeight: sizes.touchTarget,
        justifyContent: 'center',
        padding: spacing.xs,
        borderRadius: radii.control,
        backgroundColor: colors.accent,
    },
});
