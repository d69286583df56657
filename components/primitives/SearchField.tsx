import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { colors, MAX_FONT_SCALE, radii, shadows, sizes, spacing, typography } from '@/theme/tokens';

import IconButton from './IconButton';

type SearchFieldProps = {
    /** The placeholder and the accessible name. */
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    style?: StyleProp<ViewStyle>;
};

const SearchField = ({ label, value, onChangeText, style }: SearchFieldProps): ReactNode => {
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View style={[styles.field, isFocused && styles.focused, style]}>
            <Search size={sizes.icon} color={colors.textSecondary} />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                placeholderTextColor={colors.textSecondary}
                selectionColor={colors.focus}
                keyboardAppearance="dark"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                enterKeyHint="search"
                autoCorrect={false}
                autoCapitalize="none"
                value={value}
                onChangeText={onChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={styles.input}
            />
            {value !== '' && (
                <IconButton label="Clear search" icon={X} variant="plain" onPress={() => onChangeText('')} />
            )}
        </View>
    );
};

export default SearchField;

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingLeft: spacing.md,
        backgroundColor: colors.input,
        borderRadius: radii.card,
    },
    focused: { boxShadow: shadows.focus },
    input: {
        fontSize: typography.body.fontSize,
        flex: 1,
        minWidth: 0,
        minHeight: sizes.touchTarget,
        color: colors.text,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
