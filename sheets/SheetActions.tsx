import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionButton from '@/components/primitives/ActionButton';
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
}: SheetActionsProps): ReactNode => (
    <View style={styles.actions}>
        <ActionButton label={cancelLabel} variant="secondary" isLarge onPress={onCancel} style={styles.button} />
        <ActionButton
            label={confirmLabel}
            variant={isDanger ? 'danger' : 'primary'}
            isLarge
            isBusy={isBusy}
            isDisabled={isDisabled}
            onPress={onConfirm}
            style={styles.button}
        />
    </View>
);

export default SheetActions;

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
    button: { flex: 1 },
});
