import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { joinDetails } from '@/util/text';

import type { MeasurementRowItem } from './measurementItems';

type MeasurementRowProps = {
    item: MeasurementRowItem;
    isSelected: boolean;
    onSelectWall: (wallId: string | null) => void;
};

const MeasurementRow = ({ item, isSelected, onSelectWall }: MeasurementRowProps): ReactNode => {
    const { name, summary, value, wallId, isFirst, isLast } = item;
    const details = (isSelected && item.details) || [];
    const style = [styles.row, isFirst && styles.first, isLast && styles.last, isSelected && styles.selected];
    const { hasLargeText } = useWindowLayout();
    const summaryText = (
        <AppText variant="caption" color="textSecondary" style={!hasLargeText && styles.summary}>
            {summary}
        </AppText>
    );
    const content = (
        <>
            <View style={styles.line}>
                <AppText variant="bodyStrong" style={styles.name}>
                    {name}
                </AppText>
                {!hasLargeText && summaryText}
                <AppText variant="bodyStrong" isTabular>
                    {value}
                </AppText>
            </View>
            {hasLargeText && summary !== '' && summaryText}
            {details.map((detail) => (
                <View key={detail.label} style={styles.line}>
                    <AppText variant="caption" color="link" style={styles.summary}>
                        {detail.label}
                    </AppText>
                    <AppText variant="caption" isTabular>
                        {detail.value}
                    </AppText>
                </View>
            ))}
        </>
    );
    if (wallId === undefined)
        return (
            <View accessible style={style}>
                {content}
            </View>
        );

    return (
        <PressableSurface
            label={`${name}, ${value}`}
            accessibilityHint={joinDetails(summary, ...details.map((detail) => `${detail.label} ${detail.value}`))}
            aria-expanded={item.details && isSelected}
            onPress={() => onSelectWall(isSelected ? null : wallId)}
            style={style}
        >
            {content}
        </PressableSurface>
    );
};

export default MeasurementRow;

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.row,
        justifyContent: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        backgroundColor: colors.input,
    },
    first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
    last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
    selected: { backgroundColor: colors.tinted },
    line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
    name: { flexShrink: 1 },
    summary: { flex: 1 },
});
