import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Plus from 'lucide-react-native/icons/plus';

import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import TextSkeleton from '@/components/primitives/TextSkeleton';
import ProjectTile, { PROJECT_TILE_MIN_WIDTH } from '@/components/projects/ProjectTile';
import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import RecordList from '@/components/shell/RecordList';
import ScrollPage from '@/components/shell/ScrollPage';
import { useOpenSheet } from '@/context/sheets';
import type { Client } from '@/domain/records/client';
import { useClientProjectsQuery } from '@/hooks/queries/useClientProjectsQuery';
import { useClientQuery } from '@/hooks/queries/useClientQuery';
import { usePermission } from '@/hooks/usePermission';
import ProjectFormSheet from '@/sheets/ProjectFormSheet';
import { spacing } from '@/theme/tokens';

import ClientActions from './ClientActions';
import ClientSummary from './ClientSummary';

const NoProjectsView = ({ clientId }: { clientId: string }): ReactNode => {
    const canCreate = usePermission('editContent');
    const openSheet = useOpenSheet();
    const openForm = (): Promise<unknown> =>
        openSheet<string>((close) => <ProjectFormSheet initialValues={{ name: '', clientId }} onClose={close} />);

    return (
        <View style={styles.empty}>
            <AppText color="textSecondary">No project is linked to this client yet.</AppText>
            {canCreate && <ActionButton label="New project" icon={Plus} variant="secondary" onPress={openForm} />}
        </View>
    );
};

const ClientContent = ({ client }: { client: Client }): ReactNode => (
    <RecordList
        result={useClientProjectsQuery(client.id)}
        minColumnWidth={PROJECT_TILE_MIN_WIDTH}
        skeletonStyle={styles.skeleton}
        header={<ClientSummary client={client} />}
        renderItem={(project) => <ProjectTile project={project} clientName={client.name} />}
        empty={<NoProjectsView clientId={client.id} />}
    />
);

const ClientScreen = ({ clientId }: { clientId: string }): ReactNode => {
    const result = useClientQuery(clientId);
    return (
        <DetailScreen title="Client" actions={result.data && <ClientActions client={result.data} />}>
            <QueryStateView
                result={result}
                skeleton={
                    <ScrollPage isFullWidth>
                        <TextSkeleton />
                    </ScrollPage>
                }
            >
                {(client) => <ClientContent client={client} />}
            </QueryStateView>
        </DetailScreen>
    );
};

export default ClientScreen;

const styles = StyleSheet.create({
    skeleton: { aspectRatio: 1.25 },
    empty: { alignItems: 'flex-start', gap: spacing.md, marginHorizontal: spacing.md / 2 },
});
