import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import ProgressBar from '@/components/primitives/ProgressBar';
import { groupItems } from '@/domain/moodboards/items';
import { MAX_MOODBOARD_ITEMS, MAX_MOODBOARD_SLIDES } from '@/domain/moodboards/limits';
import { radii, spacing } from '@/theme/tokens';

import MoodboardCover from '../MoodboardCover';
import { useEditor } from './editorContext';
import ImagePalette from './ImagePalette';
import InspectorField from './InspectorField';

const TIPS = [
    ['Label or resize', 'Click an item'],
    ['Reorder', 'Drag it onto another'],
    ['Remove', 'Delete'],
    ['Undo', 'Ctrl or ⌘ Z'],
];

const UsageMeter = ({ label, count, maxCount }: { label: string; count: number; maxCount: number }): ReactNode => (
    <InspectorField label={label} hintText={`${count} of ${maxCount}`}>
        <ProgressBar label={label} fraction={count / maxCount} />
    </InspectorField>
);

/** The inspector while nothing is selected. */
const BoardOverview = (): ReactNode => {
    const { items, slides } = useEditor().content;
    const [mainItem] = groupItems(items).collageItems;
    return (
        <>
            <AppText variant="headline" role="heading">
                Overview
            </AppText>
            <InspectorField label="Cover">
                <View style={styles.cover}>
                    <MoodboardCover items={items} />
                </View>
            </InspectorField>
            <ImagePalette label="Colors in the first image" codes={mainItem?.palette ?? []} />
            <UsageMeter label="Items" count={items.length} maxCount={MAX_MOODBOARD_ITEMS} />
            <UsageMeter label="Slides" count={slides.length} maxCount={MAX_MOODBOARD_SLIDES} />
            <View style={styles.tips}>
                {TIPS.map(([action = '', input]) => (
                    <InspectorField key={action} label={action} hintText={input} />
                ))}
            </View>
        </>
    );
};

export default BoardOverview;

const styles = StyleSheet.create({
    cover: { borderRadius: radii.control, overflow: 'hidden' },
    tips: { marginTop: 'auto', gap: spacing.sm },
});
