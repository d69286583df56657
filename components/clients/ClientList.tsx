import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';

import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import SearchField from '@/components/primitives/SearchField';
import PageHeading from '@/components/shell/PageHeading';
import RecordList from '@/components/shell/RecordList';
import { useOpenSheet } from '@/context/sheets';
import { useClientSearch } from '@/hooks/queries/useClientSearch';
import { usePermission } from '@/hooks/usePermission';
import ClientFormSheet from '@/sheets/ClientFormSheet';

import ClientTile from './ClientTile';

const MIN_TILE_WIDTH = 340;

const ClientList = ({ viewPicker }: { viewPicker: ReactNode }): ReactNode => {
    const [searchText, setSearchText] = useState('');
    const result = useClientSearch(searchText);
    const canCreate = usePermission('editContent');
    const openSheet = useOpenSheet();
    const openForm = (): Promise<unknown> => openSheet<string>((close) => <ClientFormSheet onClose={close} />);
    const createButton = canCreate && <ActionButton label="New client" icon={Plus} onPress={openForm} />;
    const isCreateInEmptyView = searchText === '' && result.data?.length === 0;

    return (
        <RecordList
            result={result}
            minColumnWidth={MIN_TILE_WIDTH}
            skeletonStyle={styles.skeleton}
            renderItem={(client) => <ClientTile client={client} />}
            empty={
                searchText === '' ? (
                    <MessageView
                        icon={Users}
                        title="No clients yet"
                        text="Each client's contact, notes and projects stay together here."
                        action={createButton}
                    />
                ) : (
                    <MessageView icon={SearchX} title="No matches" text="Try another name, email or phone number." />
                )
            }
            header={
                <PageHeading title="Clients">
                    <SearchField
                        label="Search clients"
                        value={searchText}
                        onChangeText={setSearchText}
                        style={styles.search}
                    />
                    {viewPicker}
                    {!isCreateInEmptyView && createButton}
                </PageHeading>
            }
        />
    );
};

export default ClientList;

const styles = StyleSheet.create({ skeleton: { height: 76 }, search: { width: 220 } });
