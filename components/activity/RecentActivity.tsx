import type { ReactNode } from 'react';

import RowGroup from '@/components/primitives/RowGroup';
import RowGroupSkeleton from '@/components/primitives/RowGroupSkeleton';
import QueryStateView from '@/components/shell/QueryStateView';
import { useActivityQuery } from '@/hooks/queries/useActivityQuery';
import { formatDayAndTime } from '@/util/dates';

import ActivityEmptyView from './ActivityEmptyView';
import ActivityEventItem from './ActivityEventItem';

const RECENT_EVENT_COUNT = 7;

const RecentActivity = (): ReactNode => (
    <QueryStateView result={useActivityQuery()} skeleton={<RowGroupSkeleton rowCount={RECENT_EVENT_COUNT} />}>
        {(events) => (
            <RowGroup>
                {events.length === 0 && <ActivityEmptyView />}
                {events.slice(0, RECENT_EVENT_COUNT).map((event) => (
                    <ActivityEventItem key={event.id} event={event} timeText={formatDayAndTime(event.createdAt)} />
                ))}
            </RowGroup>
        )}
    </QueryStateView>
);

export default RecentActivity;
