import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import KeyboardScope from '@/components/primitives/KeyboardScope';
import { useScreenInsets } from '@/context/screenInsets';
import type { Asset } from '@/domain/records/asset';
import { useDraftEditor } from '@/hooks/useDraftEditor';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme/tokens';

import StudioCanvas from './canvas/StudioCanvas';
import Filmstrip from './filmstrip/Filmstrip';
import RequestPanel from './request/RequestPanel';

const StudioEditor = ({ source }: { source: Asset }): ReactNode => {
    const editor = useDraftEditor(source.id);
    const { bottom } = useScreenInsets();
    const { isWide, isLandscape } = useWindowLayout();
    const isPanelBeside = isWide && isLandscape;
    const placementBelow = isWide ? 'belowInTwoColumns' : 'below';

    const shortcuts = {
        'mod+z': () => editor.dispatch({ type: 'undo' }),
        'mod+shift+z': () => editor.dispatch({ type: 'redo' }),
    };

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.frame}>
            <KeyboardScope
                shortcuts={shortcuts}
                style={[styles.editor, isPanelBeside && styles.row, { paddingBottom: Math.max(bottom, spacing.md) }]}
            >
                <StudioCanvas image={source} editor={editor} filmstrip={<Filmstrip source={source} />} />
                <RequestPanel source={source} editor={editor} placement={isPanelBeside ? 'beside' : placementBelow} />
            </KeyboardScope>
        </KeyboardAvoidingView>
    );
};

export default StudioEditor;

const styles = StyleSheet.create({
    frame: { flex: 1 },
    editor: { gap: spacing.lg, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
    row: { flexDirection: 'row' },
});
