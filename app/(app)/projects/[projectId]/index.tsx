import type { ReactNode } from 'react';

import { useLocalSearchParams } from 'expo-router';

import ProjectScreen from '@/components/projects/ProjectScreen';

const ProjectRoute = (): ReactNode => {
    const { projectId, tab } = useLocalSearchParams<{ projectId: string; tab?: string }>();
    return <ProjectScreen projectId={projectId} tabKey={tab} />;
};

export default ProjectRoute;
