import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import { getPendingScanState } from '@/domain/pendingScans/pendingScan';
import { useUploadPendingScan } from '@/hooks/mutations/useUploadPendingScan';
import { usePendingScansQuery } from '@/hooks/queries/usePendingScansQuery';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { formatCount } from '@/util/text';

/** Counts the scans that exist only on this device, and opens their list. Renders nothing when there are none. */
const PendingScansNotice = (): ReactNode => {
    const router = useRouter();
    const scans = usePendingScansQuery().data ?? [];
    const upload = useUploadPendingScan();
    if (scans.length === 0) return null;

    const waitingScans = scans.filter((scan) => getPendingScanState(scan) === 'waiting');
    const isUploading = scans.some((scan) => getPendingScanState(scan) === 'uploading');
    const text = `${formatCount(scans.length, 'scan')} waiting to upload`;

    const openList = (): void => router.push('/pending-scans');
    const action =
        waitingScans.length > 0
            ? { label: 'Retry', onPress: () => waitingScans.forEach(({ id }) => upload.mutate(id)) }
            : { label: isUploading ? 'Uploading' : 'Review', isBusy: isUploading, onPress: openList };

    return (
        <View style={styles.notice}>
            <PressableSurface label={text} onPress={openList} style={styles.summary}>
                <CloudUpload size={sizes.icon} color={colors.warning} />
                <AppText variant="bodyStrong" color="warning" style={styles.text}>
                    {text}
                </AppText>
            </PressableSurface>
            <ActionButton {...action} variant="link" />
        </View>
    );
};

export default PendingScansNotice;

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        marginTop: spacing.md,
        paddingLeft: spacing.md,
        paddingRight: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.warningSurface,
    },
    summary: { flex: 1, minHeight: sizes.row, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
});
