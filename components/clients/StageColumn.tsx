import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FlashList } from '@shopify/flash-list';
import { GestureDetector } from 'react-native-gesture-handler';

import AppText from '@/components/primitives/AppText';
import SkeletonBlock from '@/components/primitives/SkeletonBlock';
import QueryStateView from '@/components/shell/QueryStateView';
import { formatMoney } from '@/domain/clients/money';
import { STAGE_LABELS } from '@/domain/clients/stages';
import type { Stage } from '@/domain/records/opportunity';
import { useClientNames } from '@/hooks/queries/useClientNames';
import { useStageQuery } from '@/hooks/queries/useStageQuery';
import { colors, radii, spacing } from '@/theme/tokens';
import { formatNumber } from '@/util/text';

import { getClientCaption } from './clientCaption';
import OpportunityTile from './OpportunityTile';
import type { BoardDrag } from './useBoardDrag';

export const COLUMN_PADDING = spacing.sm;

const STAGE_COLORS: Record<Stage, string> = {
    lead: colors.link,
    proposal: colors.warning,
    won: colors.success,
    lost: colors.textSecondary,
};
const EMPTY_TEXTS: Record<Stage, string> = {
    lead: 'New inquiries start here',
    proposal: 'Drag a lead here once you send an offer',
    won: 'Work you win can become a project',
    lost: "Offers that didn't go ahead",
};
const EMPTY_SLOT_HEIGHT = 96;

type StageColumnProps = { stage: Stage; currency: string; width: number; drag: BoardDrag };

const StageColumn = ({ stage, currency, width, drag }: StageColumnProps): ReactNode => {
    const { totals, ...result } = useStageQuery(stage);
    const clientNames = useClientNames();
    const label = STAGE_LABELS[stage];

    return (
        <View
            role="region"
            aria-label={label}
            style={[styles.column, { width }, drag.active?.targetStage === stage && styles.target]}
        >
            <View style={styles.header}>
                <View style={[styles.dot, { backgroundColor: STAGE_COLORS[stage] }]} />
                <AppText variant="bodyStrong" role="heading">
                    {label}
                </AppText>
                <AppText variant="caption" color="textSecondary" style={styles.count}>
                    {totals && formatNumber(totals.count)}
                </AppText>
                <AppText variant="label" color="textSecondary" isTabular>
                    {totals && formatMoney(totals.totalMinorUnits, currency)}
                </AppText>
            </View>
            <FlashList
                data={result.data}
                keyExtractor={({ id }) => id}
                onEndReached={result.loadMore}
                maintainVisibleContentPosition={{ disabled: true }}
                renderItem={({ item }) => (
                    <GestureDetector gesture={drag.createGesture(item)} touchAction="pan-y">
                        <View style={styles.cell}>
                            <OpportunityTile
                                opportunity={item}
                                isDisabled={drag.active?.opportunity.id === item.id}
                                subtitle={getClientCaption(item.clientId, clientNames.get(item.clientId))}
                                currency={currency}
                            />
                        </View>
                    </GestureDetector>
                )}
                ListEmptyComponent={
                    <QueryStateView result={result} skeleton={<SkeletonBlock style={styles.skeleton} />}>
                        {() => (
                            <View style={styles.emptySlot}>
                                <AppText variant="caption" color="textSecondary" isCentered>
                                    {EMPTY_TEXTS[stage]}
                                </AppText>
                            </View>
                        )}
                    </QueryStateView>
                }
            />
        </View>
    );
};

export default StageColumn;

const styles = StyleSheet.create({
    column: { paddingHorizontal: COLUMN_PADDING, borderRadius: radii.card, backgroundColor: colors.card },
    target: { backgroundColor: colors.tinted },
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.sm,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.md,
    },
    dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
    count: { flexGrow: 1 },
    cell: { paddingBottom: spacing.sm },
    skeleton: { height: EMPTY_SLOT_HEIGHT, backgroundColor: colors.input },
    emptySlot: {
        minHeight: EMPTY_SLOT_HEIGHT,
        padding: spacing.md,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.border,
        borderRadius: radii.card,
    },
});
