import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';

import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import StatusBadge from '@/components/primitives/StatusBadge';
import ScanPlanThumbnail from '@/components/scans/ScanPlanThumbnail';
import { useCurrentWorkspace } from '@/context/workspace';
import { formatFloorArea } from '@/domain/scans/measureScan';
import type { RoomData } from '@/domain/scans/roomData';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, spacing } from '@/theme/tokens';
import { formatDay } from '@/util/dates';
import { joinDetails } from '@/util/text';

const THUMBNAIL_SIZE = { width: 100, height: 76 };

export const SCAN_CARD_MIN_WIDTH = 380;
export const SCAN_CARD_SKELETON: ViewStyle = { height: THUMBNAIL_SIZE.height + 2 * spacing.sm };

type ScanCardProps = PropsWithChildren<{
    name: string;
    projectName?: string;
    roomData: RoomData | null;
    capturedAt: number;
    badge: ComponentProps<typeof StatusBadge>;
    action?: ReactNode;
    onPress: () => void;
}>;

/** A scan in a list. `children` go below its row. */
const ScanCard = ({
    name,
    projectName,
    roomData,
    capturedAt,
    badge,
    action,
    onPress,
    children,
}: ScanCardProps): ReactNode => {
    const { unitSystem } = useCurrentWorkspace().profile;
    const { hasLargeText } = useWindowLayout();
    const area = roomData && formatFloorArea(roomData, unitSystem);
    const details = joinDetails(area, formatDay(capturedAt));

    return (
        <View style={styles.card}>
            <View style={styles.row}>
                <PressableSurface
                    label={name}
                    accessibilityHint={joinDetails(badge.label, projectName, details)}
                    onPress={onPress}
                    style={[styles.row, styles.fill]}
                >
                    <View style={styles.thumbnail}>
                        {roomData ? (
                            <ScanPlanThumbnail roomData={roomData} size={THUMBNAIL_SIZE} />
                        ) : (
                            <FileQuestionMark size={spacing.xxl} color={colors.textSecondary} />
                        )}
                    </View>
                    <View style={styles.fill}>
                        <AppText variant="bodyStrong" numberOfLines={2}>
                            {name}
                        </AppText>
                        {projectName !== undefined && (
                            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                                {projectName}
                            </AppText>
                        )}
                        <AppText variant="caption" color="textSecondary" isTabular>
                            {details}
                        </AppText>
                        <View style={styles.badge}>
                            <StatusBadge {...badge} />
                        </View>
                    </View>
                </PressableSurface>
                {!hasLargeText && action}
            </View>
            {children && <View style={styles.footer}>{children}</View>}
            {hasLargeText && action && <View style={styles.footer}>{action}</View>}
        </View>
    );
};

export default ScanCard;

const styles = StyleSheet.create({
    card: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.card },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    fill: { flex: 1 },
    thumbnail: {
        ...THUMBNAIL_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
        backgroundColor: colors.page,
        overflow: 'hidden',
    },
    badge: { marginTop: spacing.xs },
    footer: { padding: spacing.xs, paddingTop: spacing.sm },
});
