import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Plus from 'lucide-react-native/icons/plus';

import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import { groupItems } from '@/domain/moodboards/items';
import { colors, radii, spacing } from '@/theme/tokens';

import { useEditor } from './editorContext';
import { useAddActions } from './useAddActions';

const BUTTON_HEIGHT = 88;

const EmptySection = ({ title, label, onPress }: { title: string; label: string; onPress: () => void }): ReactNode => (
    <View style={styles.section}>
        <AppText variant="heading" color="textSecondary">
            {title}
        </AppText>
        <ActionButton label={label} variant="link" icon={Plus} onPress={onPress} style={styles.button} />
    </View>
);

/** Offers the sections that the board does not have yet. Only the editor shows them. */
const EmptySections = (): ReactNode => {
    const { colorItems, productItems } = groupItems(useEditor().content.items);
    const { addColor, addProduct } = useAddActions();
    return (
        <>
            {colorItems.length === 0 && <EmptySection title="Colors" label="Add the first color" onPress={addColor} />}
            {productItems.length === 0 && (
                <EmptySection title="Products" label="Add the first product" onPress={addProduct} />
            )}
        </>
    );
};

export default EmptySections;

const styles = StyleSheet.create({
    section: { gap: spacing.sm },
    button: {
        minHeight: BUTTON_HEIGHT,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors.border,
        borderRadius: radii.card,
    },
});
