import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Pipette from 'lucide-react-native/icons/pipette';

import ActionButton from '@/components/primitives/ActionButton';
import OptionPicker from '@/components/primitives/OptionPicker';
import TextField from '@/components/primitives/TextField';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { moveItem, replaceItem } from '@/domain/moodboards/itemEdits';
import { getSectionName, isCollageItem, ITEM_TYPE_NAMES } from '@/domain/moodboards/items';
import type { MoodboardItem } from '@/domain/records/moodboard';
import { radii } from '@/theme/tokens';

import ItemPicture from '../ItemPicture';
import { useEditor } from './editorContext';
import ImagePalette from './ImagePalette';
import InspectorField from './InspectorField';
import InspectorHeader from './InspectorHeader';
import SpanPicker from './SpanPicker';
import { useEditColor } from './useEditColor';

const PICTURE_HEIGHT = 180;
const TYPE_OPTIONS = (['image', 'material'] as const).map((value) => ({ value, label: ITEM_TYPE_NAMES[value] }));

const ItemInspector = ({ item }: { item: MoodboardItem }): ReactNode => {
    const { content, applyEdit } = useEditor();
    const editColor = useEditColor();
    const siblings = content.items.filter((otherItem) => getSectionName(otherItem) === getSectionName(item));
    const changeItem = (changedItem: MoodboardItem, mergeKey?: string): void =>
        applyEdit((current) => replaceItem(current, changedItem), mergeKey);

    return (
        <>
            <InspectorHeader
                title={ITEM_TYPE_NAMES[item.type]}
                siblings={siblings}
                index={siblings.indexOf(item)}
                onMove={(targetId) => applyEdit((current) => moveItem(current, item.id, targetId))}
            />
            <ItemPicture item={item} style={styles.picture} />
            <TextField
                label="Label"
                value={item.label}
                maxLength={MAX_NAME_LENGTH}
                onChangeText={(label) => changeItem({ ...item, label }, `${item.id}.label`)}
            />
            {item.type === 'color' ? (
                <ActionButton
                    label={`Change ${item.ref}`}
                    variant="secondary"
                    icon={Pipette}
                    onPress={() => editColor(item)}
                />
            ) : (
                <ImagePalette label="Its colors" codes={item.palette} />
            )}
            {isCollageItem(item) && (
                <>
                    <InspectorField label="Size" hintText={`${item.columnSpan} × ${item.rowSpan}`}>
                        <SpanPicker span={item} onChange={(span) => changeItem({ ...item, ...span })} />
                    </InspectorField>
                    <InspectorField label="Kind">
                        <OptionPicker
                            label="Kind"
                            options={TYPE_OPTIONS}
                            value={item.type}
                            onChange={(type) => changeItem({ ...item, type })}
                        />
                    </InspectorField>
                </>
            )}
        </>
    );
};

export default ItemInspector;

const styles = StyleSheet.create({ picture: { height: PICTURE_HEIGHT, borderRadius: radii.control } });
