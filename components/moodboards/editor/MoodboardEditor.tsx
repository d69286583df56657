import { useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Play from 'lucide-react-native/icons/play';

import ActionButton from '@/components/primitives/ActionButton';
import KeyboardScope, { type KeyboardScopeHandle } from '@/components/primitives/KeyboardScope';
import OptionPicker from '@/components/primitives/OptionPicker';
import UndoRedoButtons from '@/components/primitives/UndoRedoButtons';
import DetailScreen from '@/components/shell/DetailScreen';
import { removeItem } from '@/domain/moodboards/itemEdits';
import { removeSlide } from '@/domain/moodboards/slideEdits';
import type { Moodboard } from '@/domain/records/moodboard';
import { useImportMoodboardItems } from '@/hooks/mutations/useImportMoodboardItems';
import type { EditorStore } from '@/hooks/queries/useMoodboardEditorStore';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { useGoBack } from '@/hooks/useGoBack';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme/tokens';
import { showErrorToast } from '@/util/toasts';

import MoodboardMenuButton from '../MoodboardMenuButton';
import Slideshow from '../Slideshow';
import BoardPanes from './BoardPanes';
import { EditorContext, type Editor } from './editorContext';
import SaveProblemNotice from './SaveProblemNotice';
import SaveStatusBadge from './SaveStatusBadge';
import SlidePanes from './SlidePanes';

const MODE_OPTIONS = [
    { value: 'board', label: 'Board' },
    { value: 'slides', label: 'Slides' },
] as const;

const MoodboardEditor = ({ moodboard, store }: { moodboard: Moodboard; store: EditorStore }): ReactNode => {
    const goBack = useGoBack(`/moodboards/${moodboard.id}`);
    const { isWide } = useWindowLayout();
    const { history, status } = useSyncExternalStore(store.subscribe, store.getState);
    const project = useProjectQuery(moodboard.projectId).data;
    const itemImport = useImportMoodboardItems(moodboard, store);
    const keyboardScopeRef = useRef<KeyboardScopeHandle>(null);
    const [mode, setMode] = useState<'board' | 'slides'>('board');
    const [isPresenting, setIsPresenting] = useState(false);
    const [requestedId, setRequestedId] = useState<string | null>(null);

    const content = history.present;
    const { slides } = content;
    const selectedSlideIndex = Math.max(
        0,
        slides.findIndex(({ id }) => id === requestedId),
    );
    const selectedId = mode === 'board' ? requestedId : (slides[selectedSlideIndex]?.id ?? null);

    const applyEdit: Editor['applyEdit'] = (edit, mergeKey) => {
        try {
            store.applyEdit(edit, mergeKey);
        } catch (error) {
            showErrorToast(error);
        }
    };
    const removeSelection = (): void => {
        if (selectedId === null) return;
        applyEdit((current) => (mode === 'board' ? removeItem : removeSlide)(current, selectedId));
        if (mode === 'slides') setRequestedId((slides[selectedSlideIndex + 1] ?? slides.at(-2))?.id ?? null);
        // The focused control can go with the selection, and the undo shortcut needs the focus.
        keyboardScopeRef.current?.focus();
    };

    // The presentation route shows the saved board. This one also shows changes that are not saved yet.
    if (isPresenting && slides.length > 0)
        return <Slideshow {...content} initialIndex={0} onClose={() => setIsPresenting(false)} />;

    const shortcuts = {
        'mod+z': store.undo,
        'mod+shift+z': store.redo,
        'mod+y': store.redo,
        delete: removeSelection,
        backspace: removeSelection,
        ...(mode === 'board' && { escape: () => setRequestedId(null) }),
    };
    const toolbar = (
        <View style={[styles.toolbar, !isWide && styles.toolbarBelowTitle]}>
            <SaveStatusBadge status={status} />
            <UndoRedoButtons history={history} onUndo={store.undo} onRedo={store.redo} />
            <OptionPicker label="View" options={MODE_OPTIONS} value={mode} onChange={setMode} />
            <MoodboardMenuButton moodboard={{ ...moodboard, ...content }} canDuplicate={status === 'saved'} />
            <ActionButton
                label="Present"
                icon={Play}
                isDisabled={slides.length === 0}
                onPress={() => setIsPresenting(true)}
            />
        </View>
    );

    return (
        <EditorContext
            value={{
                moodboard,
                content,
                applyEdit,
                itemImport,
                selectedId,
                setSelectedId: setRequestedId,
                removeSelection,
            }}
        >
            <KeyboardScope ref={keyboardScopeRef} shortcuts={shortcuts}>
                <DetailScreen
                    title={moodboard.title}
                    subtitle={project?.name}
                    actions={isWide && toolbar}
                    onBack={goBack}
                >
                    {!isWide && toolbar}
                    <SaveProblemNotice store={store} />
                    {mode === 'board' ? <BoardPanes /> : <SlidePanes />}
                </DetailScreen>
            </KeyboardScope>
        </EditorContext>
    );
};

export default MoodboardEditor;

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    toolbarBelowTitle: { flexWrap: 'wrap', paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
