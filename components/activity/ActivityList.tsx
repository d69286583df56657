import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isSameDay } from 'date-fns/isSameDay';

import RowGroup from '@/components/primitives/RowGroup';
import PageHeading from '@/components/shell/PageHeading';
import RecordList from '@/components/shell/RecordList';
import type { ActivityEvent } from '@/domain/records/activityEvent';
import { useActivityQuery } from '@/hooks/queries/useActivityQuery';
import { sizes } from '@/theme/tokens';
import { formatDay, formatTime } from '@/util/dates';

import ActivityEmptyView from './ActivityEmptyView';
import ActivityEventItem from './ActivityEventItem';

const ActivityList = (): ReactNode => {
    const result = useActivityQuery();

    const renderEvent = (event: ActivityEvent, index: number): ReactNode => {
        const newerEvent = result.data?.[index - 1];
        const isFirstOfDay = newerEvent === undefined || !isSameDay(newerEvent.createdAt, event.createdAt);
        return (
            <RowGroup title={isFirstOfDay ? formatDay(event.createdAt) : undefined}>
                <ActivityEventItem event={event} timeText={formatTime(event.createdAt)} />
            </RowGroup>
        );
    };

    return (
        <RecordList
            result={result}
            skeletonStyle={styles.skeleton}
            renderItem={renderEvent}
            empty={<ActivityEmptyView />}
            header={<PageHeading title="Activity" />}
        />
    );
};

export default ActivityList;

const styles = StyleSheet.create({ skeleton: { height: sizes.tabBar } });
