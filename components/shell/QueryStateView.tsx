import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import SkeletonBlock from '@/components/primitives/SkeletonBlock';
import { useIsOffline } from '@/context/connection';
import { getErrorMessage } from '@/domain/errors/DomainError';
import type { QueryResult } from '@/hooks/live/types';
import { spacing } from '@/theme/tokens';

type QueryStateViewProps<Data> = {
    result: QueryResult<Data | null>;
    /** Shown while loading, in the shape of the content. */
    skeleton?: ReactNode;
    children?: (data: Data) => ReactNode;
};

/** The one way to show a query that is loading, failed, unavailable offline, or whose record no longer exists. */
const QueryStateView = <Data,>({ result, skeleton, children }: QueryStateViewProps<Data>): ReactNode => {
    const isOffline = useIsOffline();
    const { data, error, isReadingDevice = false, refresh } = result;

    if (data === null) {
        return <MessageView icon={SearchX} title="No longer here" text="It was deleted, or is in another workspace." />;
    }
    if (data !== undefined) return children?.(data);
    if (isOffline && !isReadingDevice) {
        const text = "This isn't on your device yet. It will appear when you're back online.";
        return <MessageView icon={WifiOff} title="Needs internet" text={text} />;
    }
    if (error !== null) {
        const retryButton = <ActionButton label="Retry" variant="secondary" onPress={refresh} />;
        return (
            <MessageView
                icon={CircleAlert}
                title="This didn't load"
                text={getErrorMessage(error)}
                action={retryButton}
            />
        );
    }
    return (
        <View accessible role="progressbar" aria-label="Loading" style={styles.loading}>
            {skeleton ?? <SkeletonBlock style={styles.defaultSkeleton} />}
        </View>
    );
};

export default QueryStateView;

const styles = StyleSheet.create({
    loading: { flexGrow: 1 },
    defaultSkeleton: { flexGrow: 1, minHeight: spacing.xxl * 4, margin: spacing.lg },
});
