import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { TabView } from 'react-native-tab-view';

import { useCurrentWorkspace } from '@/context/workspace';
import { hasPermission } from '@/domain/permissions';
import type { Project } from '@/domain/records/project';

import { PROJECT_TABS } from './projectSections';
import ProjectTabBar from './ProjectTabBar';

type ProjectTabViewProps = { project: Project; tabKey: string | undefined; width: number };

/** The open tab lives in the route's parameters, so it can be linked to and survives a reload. */
const ProjectTabView = ({ project, tabKey, width }: ProjectTabViewProps): ReactNode => {
    const router = useRouter();
    const actor = useCurrentWorkspace();
    const isMotionReduced = useReducedMotion();
    const tabs = PROJECT_TABS.filter(({ permission = 'view' }) => hasPermission(actor, permission));
    const index = Math.max(
        0,
        tabs.findIndex(({ key }) => key === tabKey),
    );
    const selectTab = (nextIndex: number): void => router.setParams({ tab: tabs[nextIndex]?.key });

    return (
        <TabView
            lazy
            animationEnabled={!isMotionReduced}
            navigationState={{ index, routes: tabs }}
            initialLayout={{ width }}
            onIndexChange={selectTab}
            renderTabBar={() => <ProjectTabBar tabs={tabs} selectedIndex={index} onSelect={selectTab} />}
            renderScene={({ route: { Content } }) => <Content project={project} />}
        />
    );
};

export default ProjectTabView;
