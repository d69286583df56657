import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, sizes, spacing } from '@/theme/tokens';

import AppText from './AppText';
import PressableSurface from './PressableSurface';

type ListRowProps = {
    label: string;
    description?: string;
    value?: string;
    icon?: LucideIcon;
    leading?: ReactNode;
    trailing?: ReactNode;
    onPress?: () => void;
    /** Set it on a row that opens another screen. */
    hasChevron?: boolean;
    isDanger?: boolean;
    isDisabled?: boolean;
};

const ListRow = ({
    label,
    description,
    value,
    icon: Icon,
    leading,
    trailing,
    onPress,
    hasChevron = false,
    isDanger = false,
    isDisabled,
}: ListRowProps): ReactNode => {
    const { hasLargeText } = useWindowLayout();
    const valueText = !!value && (
        <AppText color="textSecondary" isTabular numberOfLines={1} style={!hasLargeText && styles.value}>
            {value}
        </AppText>
    );
    const content = (
        <>
            {Icon && <Icon size={sizes.icon} color={isDanger ? colors.danger : colors.textSecondary} />}
            {leading}
            <View style={styles.text}>
                <AppText variant="bodyStrong" color={isDanger ? 'danger' : 'text'} numberOfLines={2}>
                    {label}
                </AppText>
                {!!description && (
                    <AppText variant="caption" color="textSecondary">
                        {description}
                    </AppText>
                )}
                {hasLargeText && valueText}
            </View>
            {!hasLargeText && valueText}
            {trailing}
            {hasChevron && <ChevronRight size={sizes.icon} color={colors.textSecondary} />}
        </>
    );
    if (onPress === undefined) return <View style={styles.row}>{content}</View>;

    return (
        <PressableSurface
            label={label}
            accessibilityHint={value ?? description}
            isDisabled={isDisabled}
            onPress={() => onPress()}
            style={styles.row}
        >
            {content}
        </PressableSurface>
    );
};

export default ListRow;

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    text: { flex: 1 },
    value: { maxWidth: '45%' },
});
