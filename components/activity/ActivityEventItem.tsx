import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import AppText from '@/components/primitives/AppText';
import InitialsAvatar from '@/components/primitives/InitialsAvatar';
import PressableSurface from '@/components/primitives/PressableSurface';
import { useCurrentWorkspace } from '@/context/workspace';
import { describeActivityEvent, formatActivitySentence } from '@/domain/activity/describeActivityEvent';
import { isolateDirection } from '@/domain/isolateDirection';
import type { ActivityEvent } from '@/domain/records/activityEvent';
import { colors, sizes, spacing } from '@/theme/tokens';
import { truncateText } from '@/util/text';

import { getActivityPath } from './getActivityPath';

/** Longer names would bury what happened. The row's label and its destination have them whole. */
const MAX_SHOWN_NAME_LENGTH = 48;

const formatName = (name: string): string => isolateDirection(truncateText(name, MAX_SHOWN_NAME_LENGTH));

const ActivityEventItem = ({ event, timeText }: { event: ActivityEvent; timeText: string }): ReactNode => {
    const router = useRouter();
    const path = getActivityPath(event, useCurrentWorkspace().deviceClass);
    const { action, subject, suffix } = describeActivityEvent(event);

    const content = (
        <>
            <InitialsAvatar name={event.actorName} />
            <View style={styles.text}>
                <AppText color="textSecondary">
                    <AppText variant="bodyStrong">{formatName(event.actorName)}</AppText> {action}{' '}
                    <AppText variant="bodyStrong">{formatName(subject)}</AppText>
                    {suffix}
                </AppText>
                <AppText variant="caption" color="textSecondary" isTabular>
                    {timeText}
                </AppText>
            </View>
        </>
    );
    if (path === null) {
        return (
            <View accessible style={styles.row}>
                {content}
            </View>
        );
    }

    return (
        <PressableSurface
            label={formatActivitySentence(event)}
            accessibilityHint={timeText}
            onPress={() => router.navigate(path)}
            style={styles.row}
        >
            {content}
            <ChevronRight size={sizes.icon} color={colors.textSecondary} />
        </PressableSurface>
    );
};

export default ActivityEventItem;

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    text: { flex: 1 },
});
