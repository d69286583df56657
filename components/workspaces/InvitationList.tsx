import type { ReactNode } from 'react';

import UserPlus from 'lucide-react-native/icons/user-plus';

import ErrorNotice from '@/components/primitives/ErrorNotice';
import ListRow from '@/components/primitives/ListRow';
import RowGroup from '@/components/primitives/RowGroup';
import { useOpenSheet } from '@/context/sheets';
import { useOpenInvitationsQuery } from '@/hooks/queries/useOpenInvitationsQuery';
import InvitationSheet from '@/sheets/InvitationSheet';

import InvitationRow from './InvitationRow';

const InvitationList = ({ workspaceName }: { workspaceName: string }): ReactNode => {
    const { data: invitations, error } = useOpenInvitationsQuery();
    const openSheet = useOpenSheet();

    return (
        <>
            <RowGroup title="Invitations">
                <ListRow
                    label="Invite a teammate"
                    icon={UserPlus}
                    onPress={() =>
                        openSheet((close) => <InvitationSheet workspaceName={workspaceName} onClose={close} />)
                    }
                />
                {invitations?.map((invitation) => (
                    <InvitationRow key={invitation.id} invitation={invitation} />
                ))}
            </RowGroup>
            <ErrorNotice error={error} />
        </>
    );
};

export default InvitationList;
