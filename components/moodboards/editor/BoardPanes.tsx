import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import Palette from 'lucide-react-native/icons/palette';

import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import { moveItem } from '@/domain/moodboards/itemEdits';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { spacing } from '@/theme/tokens';

import MoodboardSections from '../MoodboardSections';
import AddToolbar, { ADD_TOOLBAR_WIDTH } from './AddToolbar';
import BoardOverview from './BoardOverview';
import EditableItemFrame from './EditableItemFrame';
import { useEditor } from './editorContext';
import EditorPanes from './EditorPanes';
import EmptySections from './EmptySections';
import ImportNotices from './ImportNotices';
import ItemInspector from './ItemInspector';
import ReorderScope from './ReorderScope';
import { useAddActions } from './useAddActions';

const CANVAS_PADDING = spacing.md;

const EmptyBoard = (): ReactNode => (
    <MessageView
        icon={Palette}
        title="Start with an image"
        text="Then add the materials, colors and products that go with it."
        action={<ActionButton label="Choose images" onPress={useAddActions().uploadImages} />}
    />
);

const BoardCanvas = (): ReactNode => {
    const { content, applyEdit, setSelectedId } = useEditor();
    const [size, measureSize] = useMeasuredSize();
    return (
        <ScrollView contentContainerStyle={styles.scrollContent}>
            <Pressable
                accessible={false}
                tabIndex={-1}
                onLayout={measureSize}
                onPress={() => setSelectedId(null)}
                style={styles.background}
            >
                <ReorderScope
                    onMove={(itemId, targetId) => applyEdit((current) => moveItem(current, itemId, targetId))}
                >
                    <MoodboardSections
                        items={content.items}
                        width={Math.max(0, size.width - 2 * CANVAS_PADDING)}
                        ItemFrame={EditableItemFrame}
                        hasExactSpans
                    >
                        <EmptySections />
                    </MoodboardSections>
                </ReorderScope>
            </Pressable>
        </ScrollView>
    );
};

const BoardPanes = (): ReactNode => {
    const { content, selectedId } = useEditor();
    const selectedItem = content.items.find(({ id }) => id === selectedId);
    return (
        <EditorPanes
            sidebar={<AddToolbar />}
            sidebarWidth={ADD_TOOLBAR_WIDTH}
            inspector={selectedItem ? <ItemInspector item={selectedItem} /> : <BoardOverview />}
        >
            {content.items.length === 0 ? <EmptyBoard /> : <BoardCanvas />}
            <ImportNotices />
        </EditorPanes>
    );
};

export default BoardPanes;

const styles = StyleSheet.create({
    scrollContent: { flexGrow: 1 },
    background: {
        flexGrow: 1,
        paddingHorizontal: CANVAS_PADDING,
        paddingTop: spacing.xs,
        paddingBottom: spacing.xxl * 2,
        cursor: 'auto',
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
