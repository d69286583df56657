import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, MAX_FONT_SCALE, radii, shadows, sizes, spacing, typography } from '@/theme/tokens';

import AppText from './AppText';

export type TextFieldProps = TextInputProps & {
    label: string;
    errorText?: string;
    hintText?: string;
    ref?: Ref<TextInput>;
};

const TextField = ({ label, errorText, hintText, style, onFocus, onBlur, ...props }: TextFieldProps): ReactNode => {
    const [isFocused, setIsFocused] = useState(false);
    const footerText = errorText ?? hintText;
    useAnnouncement(errorText && `${label}: ${errorText}`);

    return (
        <View style={styles.field}>
            <AppText variant="label" aria-hidden>
                {label}
            </AppText>
            <TextInput
                aria-label={label}
                accessibilityHint={footerText}
                keyboardAppearance="dark"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                placeholderTextColor={colors.textSecondary}
                selectionColor={colors.focus}
                {...props}
                onFocus={(event) => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                style={[
                    styles.input,
                    props.multiline && styles.multiline,
                    isFocused && styles.focused,
                    errorText !== undefined && styles.invalid,
                    style,
                ]}
            />
            {footerText !== undefined && (
                <AppText
                    variant="caption"
                    color={errorText ? 'danger' : 'textSecondary'}
                    role={errorText ? 'alert' : undefined}
                >
                    {footerText}
                </AppText>
            )}
        </View>
    );
};

export default TextField;

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    input: {
        ...typography.input,
        minHeight: sizes.largeControl,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        color: colors.text,
        backgroundColor: colors.input,
        borderWidth: 2,
        borderColor: colors.border,
        borderRadius: radii.card,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    multiline: { minHeight: sizes.largeControl * 2, textAlignVertical: 'top' },
    focused: { borderColor: colors.focus, boxShadow: shadows.focus },
    invalid: { borderColor: colors.danger },
});
