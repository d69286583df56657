import type { ReactNode } from 'react';

import { isPast } from 'date-fns/isPast';
import Ticket from 'lucide-react-native/icons/ticket';

import ActionButton from '@/components/primitives/ActionButton';
import ListRow from '@/components/primitives/ListRow';
import type { Invitation } from '@/domain/records/invitation';
import { ROLE_LABELS } from '@/domain/teams/roles';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useConfirm } from '@/sheets/ConfirmSheet';
import { formatFullDate } from '@/util/dates';
import { joinDetails } from '@/util/text';

const InvitationRow = ({ invitation: { id, role, codeSuffix, expiresAt } }: { invitation: Invitation }): ReactNode => {
    const revocation = useOperationMutation('revokeInvitation');
    const confirm = useConfirm();
    const expiryText = `${isPast(expiresAt) ? 'Expired' : 'Expires'} ${formatFullDate(expiresAt)}`;

    const confirmRevocation = async (): Promise<void> => {
        const isConfirmed = await confirm({
            title: 'Revoke this invitation?',
            text: `The code ending in ${codeSuffix} stops working.`,
            confirmLabel: 'Revoke code',
        });
        if (isConfirmed) revocation.mutate({ invitationId: id });
    };

    return (
        <ListRow
            label={`Code ending in ${codeSuffix}`}
            description={joinDetails(ROLE_LABELS[role], expiryText)}
            icon={Ticket}
            trailing={
                <ActionButton label="Revoke" variant="link" isBusy={revocation.isPending} onPress={confirmRevocation} />
            }
        />
    );
};

export default InvitationRow;
