import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Check from 'lucide-react-native/icons/check';

import AppText from '@/components/primitives/AppText';
import PillButton from '@/components/primitives/PillButton';
import TextField from '@/components/primitives/TextField';
import { MAX_PROMPT_LENGTH } from '@/domain/limits';
import { canTogglePreset, hasPreset, PRESETS, togglePreset } from '@/domain/studio/presets';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing, typography } from '@/theme/tokens';
import { formatNumber } from '@/util/text';

type PromptFieldProps = { prompt: string; errorText: string | undefined; onChange: (prompt: string) => void };

/** Has no `maxLength`, which would cut pasted text without a word. The counter and `errorText` report the excess. */
const PromptField = ({ prompt, errorText, onChange }: PromptFieldProps): ReactNode => {
    const { hasLargeText } = useWindowLayout();
    return (
        <View style={styles.field}>
            <View>
                <TextField
                    label="What should change?"
                    placeholder="Circle the sofa, then describe the new one."
                    multiline
                    value={prompt}
                    errorText={errorText}
                    onChangeText={onChange}
                    style={styles.input}
                />
                <AppText
                    variant="caption"
                    color={prompt.length > MAX_PROMPT_LENGTH ? 'danger' : 'textSecondary'}
                    isTabular
                    style={hasLargeText ? styles.counterBelow : styles.counter}
                >
                    {formatNumber(prompt.length)} / {formatNumber(MAX_PROMPT_LENGTH)}
                </AppText>
            </View>
            <View role="group" aria-label="Style and lighting presets" style={styles.presets}>
                {PRESETS.map((preset) => (
                    <PillButton
                        key={preset.label}
                        label={preset.label}
                        icon={hasPreset(prompt, preset) ? Check : undefined}
                        isDisabled={!canTogglePreset(prompt, preset)}
                        onPress={() => onChange(togglePreset(prompt, preset))}
                    />
                ))}
            </View>
        </View>
    );
};

export default PromptField;

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    input: { ...typography.body, maxHeight: 200, paddingHorizontal: spacing.md },
    counterBelow: { alignSelf: 'flex-end' },
    counter: { position: 'absolute', top: 0, right: 0 },
    presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
