import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import SkeletonBlock from '@/components/primitives/SkeletonBlock';
import QueryStateView from '@/components/shell/QueryStateView';
import { useScreenInsets } from '@/context/screenInsets';
import { useCurrentWorkspace } from '@/context/workspace';
import { STAGE_LABELS, STAGES } from '@/domain/clients/stages';
import type { Stage } from '@/domain/records/opportunity';
import { useStageQuery } from '@/hooks/queries/useStageQuery';
import { useWorkspaceQuery } from '@/hooks/queries/useWorkspaceQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { radii, shadows, spacing } from '@/theme/tokens';

import OpportunityTile from './OpportunityTile';
import StageColumn, { COLUMN_PADDING } from './StageColumn';
import { useBoardDrag } from './useBoardDrag';

const COLUMN_GAP = spacing.md;
const MIN_COLUMN_WIDTH = 170;
const MIN_LARGE_TEXT_COLUMN_WIDTH = 260;

const OpportunityBoard = ({ header }: { header: ReactElement }): ReactNode => {
    const insets = useScreenInsets();
    const workspaceResult = useWorkspaceQuery(useCurrentWorkspace().workspaceId);
    const leadResult = useStageQuery('lead');
    // The first column's error or offline view stands for the whole board, so that it shows once.
    const boardResult = leadResult.data === undefined ? { ...leadResult, data: undefined } : workspaceResult;
    const currency = workspaceResult.data?.currency;
    const { width, margin, hasLargeText } = useWindowLayout();
    const minColumnWidth = hasLargeText ? MIN_LARGE_TEXT_COLUMN_WIDTH : MIN_COLUMN_WIDTH;
    const columnWidth = Math.max(minColumnWidth, (width - 2 * margin + COLUMN_GAP) / STAGES.length - COLUMN_GAP);
    const drag = useBoardDrag(columnWidth + COLUMN_GAP);
    const { active, position } = drag;
    const draggedStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
    }));

    const renderColumns = (renderColumn: (stage: Stage) => ReactNode): ReactNode => (
        <ScrollView horizontal contentContainerStyle={{ gap: COLUMN_GAP, paddingHorizontal: margin }}>
            {STAGES.map(renderColumn)}
        </ScrollView>
    );

    return (
        <View
            style={[styles.screen, { paddingTop: insets.top + spacing.md, paddingBottom: insets.bottom + spacing.md }]}
        >
            <View style={{ paddingHorizontal: margin }}>{header}</View>
            <QueryStateView
                result={boardResult}
                skeleton={renderColumns((stage) => (
                    <SkeletonBlock key={stage} style={{ width: columnWidth }} />
                ))}
            >
                {(workspace) =>
                    renderColumns((stage) => (
                        <StageColumn
                            key={stage}
                            stage={stage}
                            currency={workspace.currency}
                            width={columnWidth}
                            drag={drag}
                        />
                    ))
                }
            </QueryStateView>
            {active && currency && (
                <Animated.View
                    aria-hidden
                    style={[styles.dragged, { width: columnWidth - 2 * COLUMN_PADDING }, draggedStyle]}
                >
                    <OpportunityTile
                        opportunity={active.opportunity}
                        subtitle={STAGE_LABELS[active.targetStage]}
                        currency={currency}
                    />
                </Animated.View>
            )}
        </View>
    );
};

export default OpportunityBoard;

const styles = StyleSheet.create({
    screen: { flex: 1, gap: spacing.md },
    dragged: {
        position: 'absolute',
        top: 0,
        left: 0,
        borderRadius: radii.card,
        boxShadow: shadows.focus,
        pointerEvents: 'none',
    },
});
