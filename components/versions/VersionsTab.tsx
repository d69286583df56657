import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Layers from 'lucide-react-native/icons/layers';

import MessageView from '@/components/primitives/MessageView';
import RecordList from '@/components/shell/RecordList';
import type { Project } from '@/domain/records/project';
import { useVersionsQuery } from '@/hooks/queries/useVersionsQuery';

import VersionRow from './VersionRow';

const VersionsTab = ({ project }: { project: Project }): ReactNode => (
    <RecordList
        result={useVersionsQuery(project.id)}
        skeletonStyle={styles.skeleton}
        renderItem={(version) => <VersionRow version={version} />}
        empty={
            <MessageView
                icon={Layers}
                title="No versions yet"
                text="Each render saved in the Studio becomes a version, with its note and author."
            />
        }
    />
);

export default VersionsTab;

const styles = StyleSheet.create({ skeleton: { height: 100 } });
