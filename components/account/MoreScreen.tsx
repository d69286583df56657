import type { ReactNode } from 'react';

import Activity from 'lucide-react-native/icons/activity';
import Building from 'lucide-react-native/icons/building';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';

import QueueLinkRow from '@/components/activity/QueueLinkRow';
import RecentActivity from '@/components/activity/RecentActivity';
import KeptItemsLinkRow from '@/components/keptItems/KeptItemsLinkRow';
import LinkRow from '@/components/primitives/LinkRow';
import RowGroup from '@/components/primitives/RowGroup';
import PageHeading from '@/components/shell/PageHeading';
import TwoColumnPage from '@/components/shell/TwoColumnPage';
import { useCurrentWorkspace } from '@/context/workspace';
import { useWorkspaceQuery } from '@/hooks/queries/useWorkspaceQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import ProfileSummary from './ProfileSummary';
import SignOutRow from './SignOutRow';

const MoreScreen = (): ReactNode => {
    const workspaceName = useWorkspaceQuery(useCurrentWorkspace().workspaceId).data?.name;
    const { isWide } = useWindowLayout();

    return (
        <TwoColumnPage
            header={<PageHeading title="More" />}
            firstColumn={
                <>
                    <ProfileSummary />
                    <RowGroup>
                        <LinkRow label="Workspaces" icon={Building} value={workspaceName} href="/workspaces" />
                        <LinkRow label="Activity" icon={Activity} href="/activity" />
                        <QueueLinkRow />
                    </RowGroup>
                    <RowGroup>
                        <LinkRow label="Account" icon={User} href="/account" />
                        <LinkRow label="Credits and plan" icon={Sparkles} href="/account/credits" />
                        <KeptItemsLinkRow />
                    </RowGroup>
                    <RowGroup>
                        <SignOutRow />
                    </RowGroup>
                </>
            }
            secondColumn={isWide && <RecentActivity />}
        />
    );
};

export default MoreScreen;
