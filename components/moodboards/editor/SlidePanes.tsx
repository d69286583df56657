import type { ReactNode } from 'react';

import Presentation from 'lucide-react-native/icons/presentation';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';

import BoardOverview from './BoardOverview';
import { useEditor } from './editorContext';
import EditorPanes from './EditorPanes';
import SlideCanvas from './SlideCanvas';
import SlideInspector from './SlideInspector';
import SlideStrip, { SLIDE_STRIP_WIDTH } from './SlideStrip';
import { useSlideActions } from './useSlideActions';

const EmptyPresentation = (): ReactNode => {
    const { generatePresentation } = useSlideActions();
    return (
        <MessageView
            icon={Presentation}
            title="No slides yet"
            text="Turn the board into a first presentation, then change what you like."
            action={<ActionButton label="Create presentation" icon={WandSparkles} onPress={generatePresentation} />}
        />
    );
};

const SlidePanes = (): ReactNode => {
    const { content, selectedId } = useEditor();
    const slide = content.slides.find(({ id }) => id === selectedId);
    return (
        <EditorPanes
            sidebar={<SlideStrip />}
            sidebarWidth={SLIDE_STRIP_WIDTH}
            inspector={slide ? <SlideInspector slide={slide} /> : <BoardOverview />}
        >
            {slide ? <SlideCanvas slide={slide} /> : <EmptyPresentation />}
        </EditorPanes>
    );
};

export default SlidePanes;
