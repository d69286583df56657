import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectionAsync } from 'expo-haptics';

import AppText from '@/components/primitives/AppText';
import OptionPicker from '@/components/primitives/OptionPicker';
import { useCurrentWorkspace } from '@/context/workspace';
import { formatFloorArea, getStories, getStoryName } from '@/domain/scans/measureScan';
import { getStoryPlan } from '@/domain/scans/plan/storyPlan';
import type { RoomData } from '@/domain/scans/roomData';
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens';

import MeasurementList, { type WallSelection } from './MeasurementList';
import ScanModelView, { type StudioAction } from './ScanModelView';
import ScanPlanView from './ScanPlanView';
import ScanViewerLayout from './ScanViewerLayout';

const VIEW_OPTIONS = [
    { value: 'plan', label: 'Plan' },
    { value: 'model', label: '3D' },
] as const;

type ScanViewerProps = {
    roomData: RoomData;
    /** Stays under the measurements, with padding and clear of the home indicator. */
    footer?: ReactNode;
    /** Adds "Open this view in the Studio" to the 3D view. */
    studioAction?: StudioAction;
};

/** Fills its parent with the plan or the 3D view, and the measurements. */
const ScanViewer = ({ roomData, footer, studioAction }: ScanViewerProps): ReactNode => {
    const { unitSystem } = useCurrentWorkspace().profile;
    const [view, setView] = useState<'plan' | 'model'>('plan');
    const [story, setStory] = useState<number>();
    const [selection, setSelection] = useState<WallSelection>({ wallId: null, source: 'list' });
    const plan = useMemo(() => getStoryPlan(roomData, story), [roomData, story]);
    const storyOptions = getStories(roomData).map((value) => ({ value, label: getStoryName(value) }));

    const selectWall = (wallId: string | null, source: WallSelection['source']): void => {
        setSelection({ wallId, source });
        const wall = roomData.walls.find(({ id }) => id === wallId);
        if (!wall) return;
        void selectionAsync();
        if (wall.story !== plan.story) setStory(wall.story);
    };
    const drawingProps = {
        plan,
        selectedWallId: selection.wallId,
        onSelectWall: (wallId: string | null) => selectWall(wallId, 'drawing'),
    };

    const drawing = (
        <>
            {storyOptions.length > 1 && (
                <View style={styles.stories}>
                    <OptionPicker
                        label="Floor"
                        options={storyOptions}
                        value={plan.story}
                        onChange={setStory}
                        isScrollable
                    />
                </View>
            )}
            {view === 'plan' ? (
                <ScanPlanView key={plan.story} {...drawingProps} unitSystem={unitSystem} />
            ) : (
                <ScanModelView {...drawingProps} studioAction={studioAction} />
            )}
        </>
    );
    const panelHeader = (
        <View style={styles.panelHeader}>
            <AppText variant="display" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {formatFloorArea(roomData, unitSystem)}
            </AppText>
            <OptionPicker label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        </View>
    );
    return (
        <ScanViewerLayout
            drawing={drawing}
            panelHeader={panelHeader}
            footer={footer}
            renderList={(bottomInset) => (
                <MeasurementList
                    roomData={roomData}
                    unitSystem={unitSystem}
                    selection={selection}
                    onSelectWall={(wallId) => selectWall(wallId, 'list')}
                    bottomInset={bottomInset}
                />
            )}
        />
    );
};

export default ScanViewer;

const styles = StyleSheet.create({
    stories: { paddingHorizontal: spacing.md },
    panelHeader: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: spacing.lg,
        paddingBottom: spacing.sm,
    },
});
