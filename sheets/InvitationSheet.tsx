import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { randomUUID } from 'expo-crypto';

import AppText from '@/components/primitives/AppText';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import OptionPicker from '@/components/primitives/OptionPicker';
import { useServices } from '@/context/services';
import type { CloseSheet } from '@/context/sheets';
import { roleSchema, type Role } from '@/domain/records/membership';
import { formatInvitationCode } from '@/domain/teams/invitationCode';
import { INVITATION_LIFETIME_DAYS } from '@/domain/teams/limits';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '@/domain/teams/roles';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { colors, radii, spacing } from '@/theme/tokens';
import { formatFullDate } from '@/util/dates';
import { showErrorToast } from '@/util/toasts';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

const ROLE_OPTIONS = roleSchema.options.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

/** Asks for a role, then shows the new code. The server keeps only its hash, so it cannot be shown again. */
const InvitationSheet = ({ workspaceName, onClose }: { workspaceName: string; onClose: CloseSheet }): ReactNode => {
    const { fileExporter } = useServices();
    const [id] = useState(randomUUID);
    const [role, setRole] = useState<Role>('designer');
    const creation = useOperationMutation('createInvitation', { isErrorInline: true });

    if (creation.isSuccess) {
        const code = formatInvitationCode(creation.data.code);
        const validityText = `It works once, until ${formatFullDate(creation.data.expiresAt)}`;
        const message = `Join ${workspaceName} on Lintel: open More, Workspaces, Join with a code. ${validityText}. Your code: ${code}`;
        return (
            <SheetLayout
                title={`Code for one ${creation.variables.role}`}
                text={`${validityText}. Send it now, because it isn't shown again.`}
                isDismissible={false}
            >
                <AppText variant="title" isCentered selectable style={styles.code}>
                    {code}
                </AppText>
                <SheetActions
                    confirmLabel="Share code"
                    cancelLabel="Done"
                    onConfirm={() => fileExporter.shareMessage(message).catch(showErrorToast)}
                    onCancel={onClose}
                />
            </SheetLayout>
        );
    }

    return (
        <SheetLayout
            title="Invite a teammate"
            text={`You get a code that lets one person join within ${INVITATION_LIFETIME_DAYS} days.`}
        >
            <OptionPicker label="Role" options={ROLE_OPTIONS} value={role} onChange={setRole} />
            <AppText>{ROLE_DESCRIPTIONS[role]}</AppText>
            <ErrorNotice error={creation.error} />
            <SheetActions
                confirmLabel="Create code"
                isBusy={creation.isPending}
                onConfirm={() => creation.mutate({ id, role })}
                onCancel={onClose}
            />
        </SheetLayout>
    );
};

export default InvitationSheet;

const styles = StyleSheet.create({
    code: { padding: spacing.xl, borderRadius: radii.card, backgroundColor: colors.tinted },
});
