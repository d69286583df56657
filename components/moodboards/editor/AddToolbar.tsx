import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Armchair from 'lucide-react-native/icons/armchair';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pipette from 'lucide-react-native/icons/pipette';
import SwatchBook from 'lucide-react-native/icons/swatch-book';

import AppText from '@/components/primitives/AppText';
import IconTile from '@/components/primitives/IconTile';
import PressableSurface from '@/components/primitives/PressableSurface';
import { spacing } from '@/theme/tokens';

import { useAddActions } from './useAddActions';

export const ADD_TOOLBAR_WIDTH = 80;

const AddToolbar = (): ReactNode => {
    const actions = useAddActions();
    const tools = [
        { text: 'Upload', label: 'Upload images', icon: ImagePlus, onPress: actions.uploadImages },
        { text: 'Project', label: 'Add from a project', icon: LayoutGrid, onPress: actions.addProjectImages },
        { text: 'Material', label: 'Add a material', icon: SwatchBook, onPress: actions.addMaterial },
        { text: 'Color', label: 'Add a color', icon: Pipette, onPress: actions.addColor },
        { text: 'Product', label: 'Add a product', icon: Armchair, onPress: actions.addProduct },
    ];
    return (
        <ScrollView role="toolbar" aria-label="Add" contentContainerStyle={styles.toolbar}>
            {tools.map(({ text, label, icon, onPress }) => (
                <PressableSurface key={label} label={label} onPress={() => onPress()} style={styles.tool}>
                    <IconTile icon={icon} />
                    <AppText variant="micro">{text}</AppText>
                </PressableSurface>
            ))}
        </ScrollView>
    );
};

export default AddToolbar;

const styles = StyleSheet.create({
    toolbar: { padding: spacing.sm },
    tool: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
