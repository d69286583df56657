import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import CircleAlert from 'lucide-react-native/icons/circle-alert';

import ActionButton from '@/components/primitives/ActionButton';
import InlineNotice from '@/components/primitives/InlineNotice';
import type { EditorStore } from '@/hooks/queries/useMoodboardEditorStore';
import { spacing } from '@/theme/tokens';

/** Asks the user what to do about a failed save or a conflict. Renders nothing otherwise. */
const SaveProblemNotice = ({ store }: { store: EditorStore }): ReactNode => {
    const { status } = useSyncExternalStore(store.subscribe, store.getState);
    if (status !== 'failed' && status !== 'conflict') return null;

    const conflictActions = (
        <>
            <ActionButton label="Use that version" variant="link" onPress={() => store.resolveConflict('server')} />
            <ActionButton label="Keep my changes" variant="link" onPress={() => store.resolveConflict('local')} />
        </>
    );
    return (
        <View role="alert" style={styles.notice}>
            {status === 'conflict' ? (
                <InlineNotice
                    tone="warning"
                    icon={CircleAlert}
                    text="This board was changed in another tab or browser, so your latest changes aren't saved yet."
                    action={conflictActions}
                />
            ) : (
                <InlineNotice
                    tone="danger"
                    icon={CircleAlert}
                    text="Your latest changes couldn't be saved. They are kept on this device."
                    action={<ActionButton label="Retry" variant="link" onPress={store.saveNow} />}
                />
            )}
        </View>
    );
};

export default SaveProblemNotice;

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs } });
