import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import PressableSurface from '@/components/primitives/PressableSurface';
import { opacities, spacing } from '@/theme/tokens';

import { useEditor } from './editorContext';
import { useReordering } from './ReorderScope';
import SelectionRing from './SelectionRing';

type ReorderableTileProps = PropsWithChildren<{
    id: string;
    label: string;
    /** A tile can be dropped only on a tile of the same group. */
    groupName: string;
    isSelected: boolean;
    /** A control drawn over the tile. It is not part of the tile's button. */
    overlay?: ReactNode;
    style?: StyleProp<ViewStyle>;
}>;

/** An item or slide in the editor: a press selects it, and a drag moves it. */
const ReorderableTile = ({
    id,
    label,
    groupName,
    isSelected,
    overlay,
    style,
    children,
}: ReorderableTileProps): ReactNode => {
    const { setSelectedId } = useEditor();
    const { targetId, registerTile, startDrag, updateDrag, endDrag } = useReordering();
    const offset = useSharedValue<{ x: number; y: number } | null>(null);

    const drag = Gesture.Pan()
        .runOnJS(true)
        .minDistance(spacing.sm)
        .onStart(() => {
            setSelectedId(id);
            startDrag(id);
        })
        .onUpdate(({ translationX, translationY, absoluteX, absoluteY }) => {
            offset.set({ x: translationX, y: translationY });
            updateDrag({ x: absoluteX, y: absoluteY });
        })
        .onEnd((_event, isDropped) => {
            offset.set(null);
            endDrag(id, isDropped);
        });
    const dragStyle = useAnimatedStyle(() => ({
        opacity: offset.get() === null ? 1 : opacities.pressed,
        transform: [{ translateX: offset.get()?.x ?? 0 }, { translateY: offset.get()?.y ?? 0 }],
    }));

    return (
        <View
            ref={(view) => (view === null ? undefined : registerTile(id, { view, groupName }))}
            collapsable={false}
            style={[style, isSelected && styles.raised]}
        >
            <GestureDetector gesture={drag} touchAction="pan-y">
                <Animated.View style={[styles.fill, dragStyle]}>
                    <PressableSurface
                        label={label}
                        aria-selected={isSelected}
                        onPress={() => setSelectedId(id)}
                        style={styles.fill}
                    >
                        {children}
                    </PressableSurface>
                    {isSelected && <SelectionRing />}
                </Animated.View>
            </GestureDetector>
            {targetId === id && <SelectionRing isDashed />}
            {targetId === null && overlay}
        </View>
    );
};

export default ReorderableTile;

const styles = StyleSheet.create({ fill: { flexGrow: 1 }, raised: { zIndex: 1 } });
