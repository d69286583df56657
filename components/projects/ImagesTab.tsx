import type { ReactNode } from 'react';

import Images from 'lucide-react-native/icons/images';

import MessageView from '@/components/primitives/MessageView';
import type { Project } from '@/domain/records/project';
import { usePermission } from '@/hooks/usePermission';

import AssetGrid from './AssetGrid';

const ImagesTab = ({ project }: { project: Project }): ReactNode => {
    const text = usePermission('editContent')
        ? 'Add site photos as JPEG, PNG or HEIC, then open one in the Studio.'
        : 'Site photos added on a tablet or the web appear here.';
    return (
        <AssetGrid
            project={project}
            kind="photo"
            empty={<MessageView icon={Images} title="No photos yet" text={text} />}
        />
    );
};

export default ImagesTab;
