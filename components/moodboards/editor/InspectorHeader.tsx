import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';

import AppText from '@/components/primitives/AppText';
import IconButton from '@/components/primitives/IconButton';
import { spacing } from '@/theme/tokens';

import { useEditor } from './editorContext';

type InspectorHeaderProps = PropsWithChildren<{
    title: string;
    /** The selection and the entries that it can swap with, in order. */
    siblings: { id: string }[];
    index: number;
    onMove: (targetId: string) => void;
}>;

/** Names the selection, and moves or removes it without a pointer drag. `children` are further buttons. */
const InspectorHeader = ({ title, siblings, index, onMove, children }: InspectorHeaderProps): ReactNode => {
    const { removeSelection } = useEditor();
    const moves = [
        { label: 'Move earlier', icon: ArrowUp, target: siblings[index - 1] },
        { label: 'Move later', icon: ArrowDown, target: siblings[index + 1] },
    ];
    return (
        <View style={styles.header}>
            <AppText variant="headline" role="heading" numberOfLines={1} style={styles.title}>
                {title}
            </AppText>
            {moves.map(({ label, icon, target }) => (
                <IconButton
                    key={label}
                    label={label}
                    icon={icon}
                    isDisabled={!target}
                    onPress={() => target && onMove(target.id)}
                />
            ))}
            {children}
            <IconButton label="Remove" icon={Trash} onPress={removeSelection} />
        </View>
    );
};

export default InspectorHeader;

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm, marginRight: -spacing.sm },
    title: { flex: 1 },
});
