import type { ReactNode } from 'react';

import Activity from 'lucide-react-native/icons/activity';

import MessageView from '@/components/primitives/MessageView';

const ActivityEmptyView = (): ReactNode => (
    <MessageView
        icon={Activity}
        title="No activity yet"
        text="New projects, versions, scans and teammates in this workspace show up here."
    />
);

export default ActivityEmptyView;
