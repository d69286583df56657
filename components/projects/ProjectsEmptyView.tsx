import type { ReactNode } from 'react';

import Archive from 'lucide-react-native/icons/archive';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SearchX from 'lucide-react-native/icons/search-x';

import MessageView from '@/components/primitives/MessageView';
import type { ProjectStatus } from '@/domain/records/project';
import { useProjectsQuery } from '@/hooks/queries/useProjectsQuery';
import { usePermission } from '@/hooks/usePermission';

type ProjectsEmptyViewProps = { isSearching: boolean; status: ProjectStatus | 'all'; createButton: ReactNode };

const ProjectsEmptyView = ({ isSearching, status, createButton }: ProjectsEmptyViewProps): ReactNode => {
    const canCreate = usePermission('editContent');
    const hasArchivedProjects = !!useProjectsQuery('archived').data?.length;

    if (isSearching) {
        return <MessageView icon={SearchX} title="No matches" text="Try another name, or look under All." />;
    }
    if (status === 'archived') {
        return <MessageView icon={Archive} title="Nothing archived" text="Finished projects are kept here, whole." />;
    }
    if (hasArchivedProjects) {
        const text = 'Finished projects are under Archived.';
        return <MessageView icon={LayoutGrid} title="No active projects" text={text} action={createButton} />;
    }
    const text = canCreate
        ? 'Start a project, add a site photo and turn it into a proposal.'
        : 'Projects started on a tablet or the web appear here, ready for site visits.';
    return <MessageView icon={LayoutGrid} title="No projects yet" text={text} action={createButton} />;
};

export default ProjectsEmptyView;
