import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { selectionAsync } from 'expo-haptics';
import Brush from 'lucide-react-native/icons/brush';
import Eraser from 'lucide-react-native/icons/eraser';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Trash from 'lucide-react-native/icons/trash';

import IconButton from '@/components/primitives/IconButton';
import UndoRedoButtons from '@/components/primitives/UndoRedoButtons';
import ValueSlider from '@/components/primitives/ValueSlider';
import type { DraftEditor } from '@/hooks/useDraftEditor';
import { colors, radii, spacing } from '@/theme/tokens';

import { MAX_BRUSH_SIZE, MIN_BRUSH_SIZE, type CanvasTools } from './useCanvasTools';

const BRUSH_SIZE_STEP = 4;
const TOOL_BUTTONS = [
    { kind: 'brush', label: 'Brush', icon: Brush },
    { kind: 'arrow', label: 'Arrow', icon: MoveUpRight },
    { kind: 'eraser', label: 'Eraser', icon: Eraser },
] as const;

const CanvasToolbar = ({ tools, editor }: { tools: CanvasTools; editor: DraftEditor }): ReactNode => {
    const { draft, markHistory, dispatch } = editor;
    return (
        <ScrollView showsVerticalScrollIndicator={false} style={styles.column} contentContainerStyle={styles.content}>
            <View role="toolbar" aria-label="Marks" style={styles.toolbar}>
                {TOOL_BUTTONS.map(({ kind, ...button }) => (
                    <IconButton
                        key={kind}
                        {...button}
                        isSelected={!tools.isMoving && tools.tool.kind === kind}
                        onPress={() => {
                            void selectionAsync();
                            tools.selectKind(kind);
                        }}
                    />
                ))}
                <ValueSlider
                    label="Brush size"
                    isVertical
                    value={tools.tool.size}
                    min={MIN_BRUSH_SIZE}
                    max={MAX_BRUSH_SIZE}
                    step={BRUSH_SIZE_STEP}
                    onChange={tools.setBrushSize}
                    onDragChange={tools.setIsResizingBrush}
                    style={styles.slider}
                />
                <UndoRedoButtons
                    history={markHistory}
                    onUndo={() => dispatch({ type: 'undo' })}
                    onRedo={() => dispatch({ type: 'redo' })}
                />
                <IconButton
                    label="Clear marks"
                    icon={Trash}
                    isDisabled={draft.marks.length === 0}
                    onPress={() => dispatch({ type: 'clearMarks' })}
                />
            </View>
        </ScrollView>
    );
};

export default CanvasToolbar;

const styles = StyleSheet.create({
    column: { flexGrow: 0, flexShrink: 0 },
    content: { flexGrow: 1, justifyContent: 'center' },
    toolbar: { gap: spacing.xs, padding: spacing.xs, borderRadius: radii.card, backgroundColor: colors.card },
    slider: { height: 124 },
});
