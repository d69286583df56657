import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import GenerateButton from '@/components/jobs/GenerateButton';
import PanelSection from '@/components/primitives/PanelSection';
import type { Asset } from '@/domain/records/asset';
import { findPromptError } from '@/domain/studio/draft';
import type { DraftFields } from '@/domain/studio/editorState';
import type { DraftEditor } from '@/hooks/useDraftEditor';
import { colors, radii, spacing } from '@/theme/tokens';

import PromptField from './PromptField';
import ReferenceList from './ReferenceList';
import RequestOptions from './RequestOptions';
import { useImageGeneration } from './useImageGeneration';

const SIDE_PANEL_WIDTH = 356;

type RequestPanelProps = {
    source: Asset;
    editor: DraftEditor;
    /** `below` and `belowInTwoColumns` sit under the canvas. */
    placement: 'beside' | 'below' | 'belowInTwoColumns';
};

const RequestPanel = ({ source, editor: { draft, dispatch }, placement }: RequestPanelProps): ReactNode => {
    const scrollRef = useRef<ScrollView>(null);
    const [hasTriedToGenerate, setHasTriedToGenerate] = useState(false);
    const { creditsCost, isPending, startGeneration } = useImageGeneration(source, draft);
    const promptError = findPromptError(draft.prompt);
    const isTwoColumns = placement === 'belowInTwoColumns';

    const changeFields = (fields: DraftFields): void => dispatch({ type: 'changeFields', fields });
    const submitRequest = (): void => {
        setHasTriedToGenerate(true);
        if (promptError !== undefined) return scrollRef.current?.scrollTo({ y: 0 });
        Keyboard.dismiss();
        startGeneration();
    };

    return (
        <View style={[styles.panel, placement === 'beside' ? styles.beside : styles.below]}>
            <ScrollView
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.fields, isTwoColumns && styles.columns]}
            >
                <View style={[styles.group, isTwoColumns && styles.column]}>
                    <PromptField
                        prompt={draft.prompt}
                        errorText={hasTriedToGenerate || draft.prompt.trim() !== '' ? promptError : undefined}
                        onChange={(prompt) => changeFields({ prompt })}
                    />
                </View>
                <View style={[styles.group, isTwoColumns && styles.column]}>
                    <PanelSection title="References">
                        <ReferenceList
                            projectId={source.projectId}
                            references={draft.references}
                            onChange={(references) => changeFields({ references })}
                        />
                    </PanelSection>
                    <RequestOptions draft={draft} onChange={changeFields} />
                </View>
            </ScrollView>
            <GenerateButton
                creditsCost={creditsCost}
                isBusy={isPending}
                onPress={submitRequest}
                style={styles.generate}
            />
        </View>
    );
};

export default RequestPanel;

const styles = StyleSheet.create({
    panel: { borderRadius: radii.card, backgroundColor: colors.card },
    beside: { width: SIDE_PANEL_WIDTH },
    below: { maxHeight: '48%' },
    fields: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
    columns: { flexDirection: 'row', gap: spacing.xl },
    group: { gap: spacing.sm },
    column: { flex: 1 },
    generate: { margin: spacing.lg, marginTop: spacing.sm },
});
