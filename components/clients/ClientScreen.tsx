import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '@/components/primitives/AppText';
import ProjectTile, { PROJECT_TILE_MIN_WIDTH } from '@/components/projects/ProjectTile';
import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import RecordList from '@/components/shell/RecordList';
import type { Client } from '@/domain/records/client';
import { useClientProjectsQuery } from '@/hooks/queries/useClientProjectsQuery';
import { useClientQuery } from '@/hooks/queries/useClientQuery';
import { spacing } from '@/theme/tokens';

import ClientActions from './ClientActions';
import ClientSummary from './ClientSummary';

const ClientContent = ({ client }: { client: Client }): ReactNode => (
    <RecordList
        result={useClientProjectsQuery(client.id)}
        minColumnWidth={PROJECT_TILE_MIN_WIDTH}
        skeletonStyle={styles.skeleton}
        header={<ClientSummary client={client} />}
        renderItem={(project) => <ProjectTile project={project} clientName={client.name} />}
        empty={
            <AppText color="textSecondary" style={styles.emptyText}>
                No project is linked to this client yet.
            </AppText>
        }
    />
);

const ClientScreen = ({ clientId }: { clientId: string }): ReactNode => {
    const result = useClientQuery(clientId);
    return (
        <DetailScreen title="Client" actions={result.data && <ClientActions client={result.data} />}>
            <QueryStateView result={result}>{(client) => <ClientContent client={client} />}</QueryStateView>
        </DetailScreen>
    );
};

export default ClientScreen;

const styles = StyleSheet.create({ skeleton: { aspectRatio: 1.25 }, emptyText: { marginHorizontal: spacing.md / 2 } });
