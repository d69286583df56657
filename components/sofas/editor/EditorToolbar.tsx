import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import UndoRedoButtons from '@/components/primitives/UndoRedoButtons';
import { spacing } from '@/theme/tokens';

import type { DesignEditor } from './useDesignEditor';

/** Undo and redo, followed by the controls of the open view. */
const EditorToolbar = ({ editor, children }: PropsWithChildren<{ editor: DesignEditor }>): ReactNode => (
    <View role="toolbar" style={styles.toolbar}>
        <UndoRedoButtons history={editor.history} onUndo={editor.undo} onRedo={editor.redo} />
        <View style={styles.controls}>{children}</View>
    </View>
);

export default EditorToolbar;

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', gap: spacing.sm },
    controls: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.sm },
});
