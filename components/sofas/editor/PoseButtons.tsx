import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';

import AppText from '@/components/primitives/AppText';
import IconButton from '@/components/primitives/IconButton';
import type { Pose } from '@/domain/sofas/fit/pose';
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens';

import type { MoveSofa } from '../fit/usePoseGesture';

const STEP_M = 0.1;
/** Half a step catches every wall that a step approaches, and lets the next step leave it again. */
const SNAP_DISTANCE_M = STEP_M / 2;

const STEPS = [
    { label: 'Move left', icon: ArrowLeft, x: -STEP_M },
    { label: 'Move up', icon: ArrowUp, y: -STEP_M },
    { label: 'Move down', icon: ArrowDown, y: STEP_M },
    { label: 'Move right', icon: ArrowRight, x: STEP_M },
    { label: 'Turn 15° counterclockwise', icon: RotateCcw, angleDeg: -15 },
    { label: 'Turn 15° clockwise', icon: RotateCw, angleDeg: 15 },
    { label: 'Turn 90° clockwise', icon: RotateCwSquare, angleDeg: 90 },
];

/** Everything that the drag and rotation gestures do, for a keyboard, a mouse or a screen reader. */
const PoseButtons = ({ pose, onMove }: { pose: Pose; onMove: MoveSofa }): ReactNode => (
    <View style={styles.bar}>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.hint}>
            Drag the sofa, or turn it with two fingers. It snaps to walls.
        </AppText>
        {STEPS.map(({ label, icon, x = 0, y = 0, angleDeg = 0 }) => (
            <IconButton
                key={label}
                label={label}
                icon={icon}
                onPress={() =>
                    onMove({ x: pose.x + x, y: pose.y + y, angleDeg: pose.angleDeg + angleDeg }, SNAP_DISTANCE_M)
                }
            />
        ))}
    </View>
);

export default PoseButtons;

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    hint: { flexGrow: 1 },
});
