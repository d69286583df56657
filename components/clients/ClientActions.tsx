import type { ReactNode } from 'react';

import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import IconButton from '@/components/primitives/IconButton';
import { useConfirmDeletion } from '@/components/shell/useConfirmDeletion';
import { useOpenSheet } from '@/context/sheets';
import { useCurrentWorkspace } from '@/context/workspace';
import { canChangeRecord } from '@/domain/permissions';
import type { Client } from '@/domain/records/client';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useGoBack } from '@/hooks/useGoBack';
import ClientFormSheet from '@/sheets/ClientFormSheet';

import NewOpportunityButton from './NewOpportunityButton';

const ClientActions = ({ client }: { client: Client }): ReactNode => {
    const isOwner = canChangeRecord(useCurrentWorkspace(), client);
    const openSheet = useOpenSheet();
    const confirmDeletion = useConfirmDeletion();
    const goBack = useGoBack('/clients');
    const deleteClient = useOperationMutation('deleteClient');

    const openForm = (): Promise<unknown> =>
        openSheet<string>((close) => <ClientFormSheet client={client} onClose={close} />);

    const confirmClientDeletion = (): Promise<void> =>
        confirmDeletion({
            title: `Delete “${client.name}”?`,
            text: 'Their contact and notes are deleted for good. Their projects and opportunities stay, without a client.',
            confirmLabel: 'Delete',
            deleteRecord: () => deleteClient.mutateAsync({ clientId: client.id }),
            successText: 'Client deleted',
            leaveScreen: goBack,
        });

    return (
        <>
            {isOwner && (
                <IconButton
                    label="Delete client"
                    icon={Trash}
                    isBusy={deleteClient.isPending}
                    onPress={confirmClientDeletion}
                />
            )}
            {isOwner && (
                <IconButton label="Edit client" icon={Pencil} isDisabled={client.isDeleting} onPress={openForm} />
            )}
            <NewOpportunityButton clientId={client.id} />
        </>
    );
};

export default ClientActions;
