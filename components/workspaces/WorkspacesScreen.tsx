import type { ReactNode } from 'react';

import DetailScreen from '@/components/shell/DetailScreen';
import TwoColumnPage from '@/components/shell/TwoColumnPage';

import TeamPanel from './TeamPanel';
import WorkspacePicker from './WorkspacePicker';

const WorkspacesScreen = (): ReactNode => (
    <DetailScreen title="Workspaces">
        <TwoColumnPage firstColumn={<WorkspacePicker />} secondColumn={<TeamPanel />} />
    </DetailScreen>
);

export default WorkspacesScreen;
