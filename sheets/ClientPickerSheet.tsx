import { useState, type ReactNode } from 'react';

import Plus from 'lucide-react-native/icons/plus';
import UserX from 'lucide-react-native/icons/user-x';

import ActionButton from '@/components/primitives/ActionButton';
import InitialsAvatar from '@/components/primitives/InitialsAvatar';
import ListRow from '@/components/primitives/ListRow';
import RowGroup from '@/components/primitives/RowGroup';
import SearchField from '@/components/primitives/SearchField';
import { useOpenSheet, type CloseSheet } from '@/context/sheets';
import { useClientSearch } from '@/hooks/queries/useClientSearch';
import { formatNumber } from '@/util/text';

import ClientFormSheet from './ClientFormSheet';
import SheetLayout from './SheetLayout';

const MAX_ROW_COUNT = 12;

/** Closes with the chosen client's id, or with null for "No client". */
const ClientPickerSheet = ({ onClose }: { onClose: CloseSheet<string | null> }): ReactNode => {
    const [searchText, setSearchText] = useState('');
    const clients = useClientSearch(searchText).data?.filter(({ isDeleting }) => !isDeleting) ?? [];
    const hiddenCount = clients.length - MAX_ROW_COUNT;
    const openSheet = useOpenSheet();

    const createClient = async (): Promise<void> => {
        const clientId = await openSheet<string>((close) => (
            <ClientFormSheet initialName={searchText} onClose={close} />
        ));
        if (clientId !== undefined) onClose(clientId);
    };

    return (
        <SheetLayout title="Choose a client">
            <SearchField label="Search clients" value={searchText} onChangeText={setSearchText} />
            <RowGroup isRaised>
                {clients.slice(0, MAX_ROW_COUNT).map(({ id, name }) => (
                    <ListRow
                        key={id}
                        label={name}
                        leading={<InitialsAvatar name={name} />}
                        onPress={() => onClose(id)}
                    />
                ))}
                {hiddenCount > 0 && (
                    <ListRow label={`${formatNumber(hiddenCount)} more`} description="Search to find them." />
                )}
                <ListRow label="New client" icon={Plus} onPress={createClient} />
                <ListRow label="No client" icon={UserX} onPress={() => onClose(null)} />
            </RowGroup>
            <ActionButton label="Cancel" variant="secondary" onPress={() => onClose()} />
        </SheetLayout>
    );
};

export default ClientPickerSheet;
