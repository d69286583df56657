import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';
import Sofa from 'lucide-react-native/icons/sofa';

import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import RecordList from '@/components/shell/RecordList';
import type { Project } from '@/domain/records/project';
import { useSofasQuery } from '@/hooks/queries/useSofasQuery';
import { usePermission } from '@/hooks/usePermission';

import SofaTile, { SOFA_TILE_ASPECT_RATIO } from './SofaTile';

const MIN_TILE_WIDTH = 300;

const SofasTab = ({ project }: { project: Project }): ReactNode => {
    const router = useRouter();
    const result = useSofasQuery(project.id);
    const canCreate = usePermission('editContent');
    const hasSofas = !!result.data?.length;

    const createButton = canCreate && (
        <ActionButton
            label="Configure a sofa"
            icon={Sofa}
            variant={hasSofas ? 'secondary' : 'primary'}
            onPress={() => router.push(`/projects/${project.id}/new-sofa`)}
        />
    );
    const emptyText = canCreate
        ? 'Build a sofa from modules and see whether it fits the room.'
        : 'Sofas that a designer configures on a tablet or on the web appear here.';

    return (
        <RecordList
            result={result}
            minColumnWidth={MIN_TILE_WIDTH}
            skeletonStyle={styles.skeleton}
            header={hasSofas && canCreate ? <View style={styles.header}>{createButton}</View> : undefined}
            renderItem={(sofa) => <SofaTile sofa={sofa} />}
            empty={<MessageView icon={Sofa} title="No sofas yet" text={emptyText} action={createButton} />}
        />
    );
};

export default SofasTab;

const styles = StyleSheet.create({
    header: { flexDirection: 'row' },
    skeleton: { aspectRatio: SOFA_TILE_ASPECT_RATIO },
});
