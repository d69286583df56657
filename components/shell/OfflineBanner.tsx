import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isToday } from 'date-fns/isToday';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import InlineNotice from '@/components/primitives/InlineNotice';
import { useIsOffline } from '@/context/connection';
import { FontScaleLimitContext } from '@/context/fontScaleLimit';
import { useLastSyncTime } from '@/hooks/queries/useLastSyncTime';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { MAX_BAR_FONT_SCALE, spacing } from '@/theme/tokens';
import { formatFullDate, formatTime } from '@/util/dates';

const describeSyncTime = (time: number): string =>
    isToday(time) ? `at ${formatTime(time)}` : `on ${formatFullDate(time)}`;

const OfflineNotice = (): ReactNode => {
    const syncTime = useLastSyncTime();
    const { margin } = useWindowLayout();
    const text = syncTime === null ? "You're offline." : `You're offline. Last synced ${describeSyncTime(syncTime)}.`;
    return (
        <View style={[styles.banner, { paddingHorizontal: margin }]}>
            <FontScaleLimitContext value={MAX_BAR_FONT_SCALE}>
                <InlineNotice tone="warning" icon={WifiOff} text={text} />
            </FontScaleLimitContext>
        </View>
    );
};

const OfflineBanner = (): ReactNode => useIsOffline() && <OfflineNotice />;

export default OfflineBanner;

const styles = StyleSheet.create({ banner: { paddingVertical: spacing.xs } });
