import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Hand from 'lucide-react-native/icons/hand';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

import IconButton from '@/components/primitives/IconButton';
import { colors, radii, spacing } from '@/theme/tokens';

const ZOOM_STEP_FACTOR = 2;

type ZoomControlsProps = { isMoving: boolean; onToggleMoving: () => void; onZoom: (factor: number) => void };

/** Zoom and pan with one pointer, for a mouse and for anyone who cannot pinch. */
const ZoomControls = ({ isMoving, onToggleMoving, onZoom }: ZoomControlsProps): ReactNode => (
    <View role="toolbar" aria-label="View" style={styles.controls}>
        <IconButton label="Move the photo" icon={Hand} isSelected={isMoving} onPress={onToggleMoving} />
        <IconButton label="Zoom out" icon={ZoomOut} onPress={() => onZoom(1 / ZOOM_STEP_FACTOR)} />
        <IconButton label="Zoom in" icon={ZoomIn} onPress={() => onZoom(ZOOM_STEP_FACTOR)} />
    </View>
);

export default ZoomControls;

const styles = StyleSheet.create({
    controls: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.card, backgroundColor: colors.card },
});
