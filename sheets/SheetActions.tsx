import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionButton from '@/components/primitives/ActionButton';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme/tokens';

type SheetActionsProps = {
    confirmLabel: string;
    onConfirm: () => void;
    cancelLabel?: string;
    onCancel: () => void;
    isDanger?: boolean;
    isBusy?: boolean;
    isDisabled?: boolean;
};

/** The pair of buttons that ends a sheet. */
const SheetActions = ({
    confirmLabel,
    onConfirm,
    cancelLabel = 'Cancel',
    onCancel,
    isDanger = false,
    isBusy,
    isDisabled,
}: SheetActionsProps): ReactNode => {
    const isSideBySide = !useWindowLayout().hasLargeText;
    const buttonStyle = isSideBySide && styles.button;
    return (
        <View style={[styles.actions, isSideBySide && styles.row]}>
            <ActionButton label={cancelLabel} variant="secondary" isLarge onPress={onCancel} style={buttonStyle} />
            <ActionButton
                label={confirmLabel}
                variant={isDanger ? 'danger' : 'primary'}
                isLarge
                isBusy={isBusy}
                isDisabled={isDisabled}
                onPress={onConfirm}
                style={buttonStyle}
            />
        </View>
    );
};

export default SheetActions;

const styles = StyleSheet.create({
    actions: { gap: spacing.sm, marginTop: spacing.xs },
    row: { flexDirection: 'row' },
    button: { flex: 1 },
});
