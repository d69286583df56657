import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isToday } from 'date-fns/isToday';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import InlineNotice from '@/components/primitives/InlineNotice';
import { useIsOffline } from '@/context/connection';
import { useLastSyncTime } from '@/hooks/queries/useLastSyncTime';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme/tokens';
import { formatFullDate, formatTime } from '@/util/dates';

const describeSyncTime = (time: number): string =>
    isToday(time) ? `at ${formatTime(time)}` : `on ${formatFullDate(time)}`;

const OfflineNotice = (): ReactNode => {
    const syncTime = useLastSyncTime();
    const { margin } = useWindowLayout();
    const text = syncTime === null ? "You're offline." : `You're offline. Last synced ${describeSyncTime(syncTime)}.`;
    return (
        <View style={[styles.banner, { paddingHorizontal: margin }]}>
            <InlineNotice tone="warning" icon={WifiOff} text={text} />
        </View>
    );
};

const OfflineBanner = (): ReactNode => useIsOffline() && <OfflineNotice />;

export default OfflineBanner;

const styles = StyleSheet.create({ banner: { paddingVertical: spacing.xs } });
