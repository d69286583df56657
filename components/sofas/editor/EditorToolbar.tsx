import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';

import IconButton from '@/components/primitives/IconButton';
import { spacing } from '@/theme/tokens';

import type { DesignEditor } from './useDesignEditor';

/** Undo and redo, followed by the controls of the open view. */
const EditorToolbar = ({ editor, children }: PropsWithChildren<{ editor: DesignEditor }>): ReactNode => (
    <View role="toolbar" style={styles.toolbar}>
        <IconButton label="Undo" icon={Undo2} isDisabled={!editor.canUndo} onPress={editor.undo} />
        <IconButton label="Redo" icon={Redo2} isDisabled={!editor.canRedo} onPress={editor.redo} />
        <View style={styles.controls}>{children}</View>
    </View>
);

export default EditorToolbar;

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', gap: spacing.sm },
    controls: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.sm },
});
