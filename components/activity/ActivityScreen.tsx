import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isSameDay } from 'date-fns/isSameDay';
import { useRouter } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';

import ActionButton from '@/components/primitives/ActionButton';
import RowGroup from '@/components/primitives/RowGroup';
import PageHeading from '@/components/shell/PageHeading';
import RecordList from '@/components/shell/RecordList';
import type { ActivityEvent } from '@/domain/records/activityEvent';
import { useActivityQuery } from '@/hooks/queries/useActivityQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { sizes } from '@/theme/tokens';
import { formatDay, formatTime } from '@/util/dates';

import ActivityEmptyView from './ActivityEmptyView';
import ActivityEventItem from './ActivityEventItem';

const ActivityScreen = (): ReactNode => {
    const router = useRouter();
    const result = useActivityQuery();
    const { isWide } = useWindowLayout();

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
            header={
                <PageHeading title="Activity">
                    {isWide && (
                        <ActionButton
                            label="Queue"
                            variant="secondary"
                            icon={ListOrdered}
                            onPress={() => router.push('/queue')}
                        />
                    )}
                </PageHeading>
            }
        />
    );
};

export default ActivityScreen;

const styles = StyleSheet.create({ skeleton: { height: sizes.tabBar } });
