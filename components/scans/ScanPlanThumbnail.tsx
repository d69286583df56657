import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Size } from '@/domain/fitSize';
import { getBoundsCenter } from '@/domain/geometry/polygons';
import { scalePoint } from '@/domain/geometry/vectors';
import { drawStructure } from '@/domain/scans/plan/drawStructure';
import { getFitScale } from '@/domain/scans/plan/planShapes';
import { getStoryPlan } from '@/domain/scans/plan/storyPlan';
import type { RoomData } from '@/domain/scans/roomData';
import { colors, radii, spacing } from '@/theme/tokens';

import PlanSvg from './PlanSvg';

const DEFAULT_SIZE = { width: 112, height: 84 };

type ScanPlanThumbnailProps = { roomData: RoomData; size?: Size; style?: StyleProp<ViewStyle> };

/** The lowest story's walls and floor, without text. */
const ScanPlanThumbnail = ({ roomData, size = DEFAULT_SIZE, style }: ScanPlanThumbnailProps): ReactNode => {
    const plan = useMemo(() => getStoryPlan(roomData), [roomData]);
    const scale = getFitScale(plan.bounds, size, spacing.sm);
    const shapes = useMemo(() => drawStructure(plan, { scale }), [plan, scale]);

    return (
        <View aria-hidden style={[styles.thumbnail, size, style]}>
            <PlanSvg shapes={shapes} size={size} center={scalePoint(getBoundsCenter(plan.bounds), scale)} />
        </View>
    );
};

export default ScanPlanThumbnail;

const styles = StyleSheet.create({
    thumbnail: { backgroundColor: colors.page, borderRadius: radii.control, overflow: 'hidden' },
});
