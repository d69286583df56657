import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { selectionAsync } from 'expo-haptics';

import { spacing } from '@/theme/tokens';

import PillButton from './PillButton';

type Option<Value> = { value: Value; label: string };

type OptionPickerProps<Value> = {
    /** The accessible name of the group. */
    label: string;
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    /** Scrolls sideways on one line instead of wrapping. */
    isScrollable?: boolean;
    /** How far a scrolling line extends into the margin on each side, so that it is cut by the window's edge. */
    bleedWidth?: number;
};

const OptionPicker = <Value extends string | number | null>({
    label,
    options,
    value,
    onChange,
    isScrollable = false,
    bleedWidth = 0,
}: OptionPickerProps<Value>): ReactNode => {
    const group = (
        <View role="radiogroup" aria-label={label} style={[styles.group, !isScrollable && styles.wrapping]}>
            {options.map((option) => (
                <PillButton
                    key={String(option.value)}
                    label={option.label}
                    isSelected={option.value === value}
                    onPress={() => {
                        void selectionAsync();
                        onChange(option.value);
                    }}
                />
            ))}
        </View>
    );
    if (!isScrollable) return group;

    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.scroll, { marginHorizontal: -bleedWidth }]}
            contentContainerStyle={{ paddingHorizontal: bleedWidth }}
        >
            {group}
        </ScrollView>
    );
};

export default OptionPicker;

const styles = StyleSheet.create({
    scroll: { flexGrow: 0 },
    group: { flexDirection: 'row', columnGap: spacing.sm },
    wrapping: { flexWrap: 'wrap' },
});
