import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useReducedMotion } from 'react-native-reanimated';

import AppText from '@/components/primitives/AppText';
import type { UnitSystem } from '@/domain/records/user';
import type { RoomData } from '@/domain/scans/roomData';
import { spacing } from '@/theme/tokens';

import { listMeasurementItems, type MeasurementItem } from './measurementItems';
import MeasurementRow from './MeasurementRow';
import ScanStatistics from './ScanStatistics';

/** A wall selected in the drawing is scrolled into view. One selected in the list is already there. */
export type WallSelection = { wallId: string | null; source: 'drawing' | 'list' };

type MeasurementListProps = {
    roomData: RoomData;
    unitSystem: UnitSystem;
    selection: WallSelection;
    onSelectWall: (wallId: string | null) => void;
    bottomInset: number;
};

const MeasurementList = ({
    roomData,
    unitSystem,
    selection,
    onSelectWall,
    bottomInset,
}: MeasurementListProps): ReactNode => {
    const items = useMemo(() => listMeasurementItems(roomData, unitSystem), [roomData, unitSystem]);
    const listRef = useRef<FlashListRef<MeasurementItem>>(null);
    const isMotionReduced = useReducedMotion();

    useEffect(() => {
        const index = items.findIndex((item) => item.kind === 'row' && item.wallId === selection.wallId);
        if (selection.source === 'list' || index === -1) return;
        void listRef.current?.scrollToIndex({ index, viewPosition: 0.3, animated: !isMotionReduced });
    }, [items, selection, isMotionReduced]);

    return (
        <FlashList
            ref={listRef}
            data={items}
            extraData={selection}
            keyExtractor={({ key }) => key}
            getItemType={({ kind }) => kind}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            ListHeaderComponent={<ScanStatistics roomData={roomData} unitSystem={unitSystem} />}
            renderItem={({ item }) =>
                item.kind === 'heading' ? (
                    <AppText variant="label" color="textSecondary" role="heading" style={styles.heading}>
                        {item.title}
                    </AppText>
                ) : (
                    <MeasurementRow
                        item={item}
                        isSelected={item.wallId === selection.wallId}
                        onSelectWall={onSelectWall}
                    />
                )
            }
            contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.lg + bottomInset }}
        />
    );
};

export default MeasurementList;

const styles = StyleSheet.create({
    heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
