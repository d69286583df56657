import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/primitives/AppText';
import ProgressBar from '@/components/primitives/ProgressBar';
import { useIsOffline } from '@/context/connection';
import { useCurrentWorkspace } from '@/context/workspace';
import { ERROR_MESSAGES } from '@/domain/errors/errorMessages';
import type { PendingScan } from '@/domain/pendingScans/pendingScan';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme/tokens';

const describeReason = (scan: PendingScan, isOffline: boolean): string => {
    if (scan.readErrorCode !== null) return ERROR_MESSAGES[scan.readErrorCode];
    if (scan.destination === null) return 'Recovered without its project.';
    if (scan.status === 'draft') return 'Not saved to the project yet.';
    if (scan.uploadErrorCode === 'permission_denied') return 'You can no longer add scans to this project.';
    if (scan.uploadErrorCode !== null) return ERROR_MESSAGES[scan.uploadErrorCode];
    return isOffline ? 'No connection.' : 'Ready to upload.';
};

/** The progress of a scan's upload, or the reason why it is still on the device. */
const PendingScanStatus = ({ scan }: { scan: PendingScan }): ReactNode => {
    const isOffline = useIsOffline();
    const { deviceClass } = useCurrentWorkspace();
    // A toast announces the end of the upload.
    useAnnouncement(scan.uploadFraction === null ? null : 'Uploading the scan.');

    if (scan.uploadFraction === null) {
        const subject = scan.roomData === null ? 'Its files are kept' : 'This scan is safe';
        return (
            <AppText variant="caption" color="textSecondary">
                {`${describeReason(scan, isOffline)} ${subject} on your ${deviceClass}.`}
            </AppText>
        );
    }
    return (
        <View style={styles.progress}>
            <ProgressBar label="Upload" fraction={scan.uploadFraction} />
            <AppText variant="caption" color="textSecondary" isTabular>
                {scan.uploadFraction < 1 ? `${Math.round(scan.uploadFraction * 100)}% uploaded` : 'Finishing…'}
            </AppText>
        </View>
    );
};

export default PendingScanStatus;

const styles = StyleSheet.create({ progress: { gap: spacing.sm } });
