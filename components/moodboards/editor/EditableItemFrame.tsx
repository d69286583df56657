import type { ReactNode } from 'react';

import { replaceItem } from '@/domain/moodboards/itemEdits';
import { getItemName, getSectionName, isCollageItem } from '@/domain/moodboards/items';

import type { ItemFrameProps } from '../itemFrame';
import { useEditor } from './editorContext';
import ReorderableTile from './ReorderableTile';
import ResizeHandle from './ResizeHandle';

const EditableItemFrame = ({ item, style, children }: ItemFrameProps): ReactNode => {
    const { selectedId, applyEdit } = useEditor();
    const isSelected = selectedId === item.id;
    const resizeHandle = isSelected && isCollageItem(item) && (
        <ResizeHandle
            span={item}
            onResize={(span) => applyEdit((content) => replaceItem(content, { ...item, ...span }))}
        />
    );

    return (
        <ReorderableTile
            id={item.id}
            label={getItemName(item)}
            groupName={getSectionName(item)}
            isSelected={isSelected}
            overlay={resizeHandle}
            style={style}
        >
            {children}
        </ReorderableTile>
    );
};

export default EditableItemFrame;
