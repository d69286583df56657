import type { ReactNode } from 'react';

import ListOrdered from 'lucide-react-native/icons/list-ordered';

import LinkRow from '@/components/primitives/LinkRow';
import { useActiveJobsQuery } from '@/hooks/queries/useActiveJobsQuery';

const QueueLinkRow = (): ReactNode => {
    const activeJobCount = useActiveJobsQuery().data?.length;
    const value = activeJobCount ? `${activeJobCount} in progress` : undefined;
    return <LinkRow label="Queue" icon={ListOrdered} value={value} href="/queue" />;
};

export default QueueLinkRow;
