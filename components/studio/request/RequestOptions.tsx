import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { range } from 'es-toolkit';

import AppText from '@/components/primitives/AppText';
import OptionPicker from '@/components/primitives/OptionPicker';
import PanelSection from '@/components/primitives/PanelSection';
import ToggleSwitch from '@/components/primitives/ToggleSwitch';
import { MAX_VARIANT_COUNT } from '@/domain/jobs/limits';
import { aspectRatioSchema } from '@/domain/marks/aspectRatio';
import { hasBrushMarks } from '@/domain/marks/mark';
import { isRestUnchanged, type DraftContent } from '@/domain/studio/draft';
import type { DraftFields } from '@/domain/studio/editorState';
import { sizes, spacing } from '@/theme/tokens';

const KEEP_REST_LABEL = 'Keep the rest unchanged';
const ASPECT_OPTIONS = aspectRatioSchema.options.map((value) => ({
    value,
    label: value === 'original' ? 'Original' : value,
}));
const VARIANT_OPTIONS = range(1, MAX_VARIANT_COUNT + 1).map((value) => ({ value, label: String(value) }));

const describeEditedArea = (draft: DraftContent): string => {
    if (!hasBrushMarks(draft.marks)) return 'Brush or circle an area first';
    return isRestUnchanged(draft) ? 'Only the brushed area is edited' : 'The whole image may change';
};

type RequestOptionsProps = { draft: DraftContent; onChange: (fields: DraftFields) => void };

const RequestOptions = ({ draft, onChange }: RequestOptionsProps): ReactNode => (
    <>
        <PanelSection title="Aspect ratio">
            <OptionPicker
                label="Aspect ratio"
                options={ASPECT_OPTIONS}
                value={draft.aspect}
                onChange={(aspect) => onChange({ aspect })}
            />
        </PanelSection>
        <PanelSection title="Variants">
            <OptionPicker
                label="Variants"
                options={VARIANT_OPTIONS}
                value={draft.variantCount}
                onChange={(variantCount) => onChange({ variantCount })}
            />
        </PanelSection>
        <View style={styles.switchRow}>
            <View style={styles.switchText}>
                <AppText variant="bodyStrong">{KEEP_REST_LABEL}</AppText>
                <AppText variant="caption" color="textSecondary">
                    {describeEditedArea(draft)}
                </AppText>
            </View>
            <ToggleSwitch
                label={KEEP_REST_LABEL}
                isOn={isRestUnchanged(draft)}
                isDisabled={!hasBrushMarks(draft.marks)}
                onChange={(keepRestChoice) => onChange({ keepRestChoice })}
            />
        </View>
    </>
);

export default RequestOptions;

const styles = StyleSheet.create({
    switchRow: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    switchText: { flex: 1 },
});
