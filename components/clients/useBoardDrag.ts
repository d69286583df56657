import { useState } from 'react';

import { impactAsync } from 'expo-haptics';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useCurrentWorkspace } from '@/context/workspace';
import { getDropStage } from '@/domain/clients/stages';
import { canChangeRecord } from '@/domain/permissions';
import type { Opportunity, Stage } from '@/domain/records/opportunity';
import { useSaveOwnedRecord } from '@/hooks/mutations/useSaveOwnedRecord';
import { spacing } from '@/theme/tokens';

export type BoardDrag = {
    /** The card being dragged and the stage that it is over. */
    active: { opportunity: Opportunity; targetStage: Stage } | null;
    /** The dragged card's top left corner, in window coordinates. */
    position: SharedValue<{ x: number; y: number }>;
    createGesture: (opportunity: Opportunity) => PanGesture;
};

/** A sideways drag moves a card between columns that are `columnStride` apart. A vertical one scrolls its column. */
export const useBoardDrag = (columnStride: number): BoardDrag => {
    const actor = useCurrentWorkspace();
    const saveOpportunity = useSaveOwnedRecord('opportunities');
    const [active, setActive] = useState<BoardDrag['active']>(null);
    const position = useSharedValue({ x: 0, y: 0 });
    const hoveredOffset = useSharedValue(0);

    const createGesture = (opportunity: Opportunity): PanGesture => {
        const setTargetColumn = (columnOffset: number): void => {
            void impactAsync();
            setActive({ opportunity, targetStage: getDropStage(opportunity.stage, columnOffset) });
        };
        const endDrag = (columnOffset: number): void => {
            const stage = getDropStage(opportunity.stage, columnOffset);
            // The card stays disabled for one more frame, so that releasing it does not count as a press.
            requestAnimationFrame(() => setActive(null));
            if (stage !== opportunity.stage) saveOpportunity.mutate({ id: opportunity.id, stage });
        };

        return Gesture.Pan()
            .enabled(canChangeRecord(actor, opportunity))
            .activeOffsetX([-spacing.sm, spacing.sm])
            .failOffsetY([-spacing.lg, spacing.lg])
            .onStart(({ absoluteX, absoluteY, x, y }) => {
                position.set({ x: absoluteX - x, y: absoluteY - y });
                hoveredOffset.set(0);
                scheduleOnRN(setTargetColumn, 0);
            })
            .onChange(({ changeX, changeY, translationX }) => {
                position.set({ x: position.get().x + changeX, y: position.get().y + changeY });
                const columnOffset = Math.round(translationX / columnStride);
                if (columnOffset === hoveredOffset.get()) return;
                hoveredOffset.set(columnOffset);
                scheduleOnRN(setTargetColumn, columnOffset);
            })
            .onEnd((_event, isCompleted) => scheduleOnRN(endDrag, isCompleted ? hoveredOffset.get() : 0));
    };

    return { active, position, createGesture };
};
