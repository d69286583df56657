import type { ReactNode } from 'react';

import Sparkles from 'lucide-react-native/icons/sparkles';

import MessageView from '@/components/primitives/MessageView';
import type { Project } from '@/domain/records/project';
import { usePermission } from '@/hooks/usePermission';

import AssetGrid from './AssetGrid';

const RendersTab = ({ project }: { project: Project }): ReactNode => {
    const text = usePermission('editContent')
        ? 'Open a photo in the Studio and save a result as a render.'
        : 'Proposals saved in the Studio appear here.';
    return (
        <AssetGrid
            project={project}
            kind="render"
            empty={<MessageView icon={Sparkles} title="No renders yet" text={text} />}
        />
    );
};

export default RendersTab;
