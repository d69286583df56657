import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import SkeletonBlock from '@/components/primitives/SkeletonBlock';
import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { sizes, spacing } from '@/theme/tokens';

import DeletingProjectView from './DeletingProjectView';
import ProjectLayout from './ProjectLayout';

const ProjectScreen = ({ projectId, tabKey }: { projectId: string; tabKey: string | undefined }): ReactNode => {
    const result = useProjectQuery(projectId);
    if (result.data && !result.data.isDeleting) return <ProjectLayout project={result.data} tabKey={tabKey} />;

    const skeleton = (
        <View style={styles.skeleton}>
            <SkeletonBlock style={styles.skeletonCover} />
            <SkeletonBlock style={styles.skeletonTabs} />
            <SkeletonBlock style={styles.skeletonList} />
        </View>
    );
    return (
        <DetailScreen title={result.data?.name ?? 'Project'}>
            <QueryStateView result={result} skeleton={skeleton}>
                {(project) => <DeletingProjectView project={project} />}
            </QueryStateView>
        </DetailScreen>
    );
};

export default ProjectScreen;

const styles = StyleSheet.create({
    skeleton: { flex: 1, gap: spacing.md, padding: spacing.lg },
    skeletonCover: { flex: 2 },
    skeletonTabs: { height: sizes.touchTarget },
    skeletonList: { flex: 3 },
});
