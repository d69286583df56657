import type { ReactNode } from 'react';

import DetailScreen from '@/components/shell/DetailScreen';
import DetailSkeleton from '@/components/shell/DetailSkeleton';
import QueryStateView from '@/components/shell/QueryStateView';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';

import DeletingProjectView from './DeletingProjectView';
import ProjectLayout, { SIDE_HERO_WIDTH_FRACTION } from './ProjectLayout';

const ProjectScreen = ({ projectId, tabKey }: { projectId: string; tabKey: string | undefined }): ReactNode => {
    const result = useProjectQuery(projectId);
    if (result.data && !result.data.isDeleting) return <ProjectLayout project={result.data} tabKey={tabKey} />;

    return (
        <DetailScreen title={result.data?.name ?? 'Project'}>
            <QueryStateView
                result={result}
                skeleton={<DetailSkeleton pictureWidthFraction={SIDE_HERO_WIDTH_FRACTION} />}
            >
                {(project) => <DeletingProjectView project={project} />}
            </QueryStateView>
        </DetailScreen>
    );
};

export default ProjectScreen;
