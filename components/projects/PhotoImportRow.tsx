import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Upload from 'lucide-react-native/icons/upload';

import AppText from '@/components/primitives/AppText';
import ProgressBar from '@/components/primitives/ProgressBar';
import { ERROR_MESSAGES } from '@/domain/errors/errorMessages';
import type { PhotoImport } from '@/hooks/mutations/usePhotoImport';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, sizes, spacing } from '@/theme/tokens';

const STATUS_ICONS = {
    waiting: { Icon: Clock, color: colors.textSecondary, label: 'Waiting' },
    importing: { Icon: Upload, color: colors.link, label: 'Adding' },
    added: { Icon: CircleCheck, color: colors.success, label: 'Added' },
    failed: { Icon: CircleAlert, color: colors.danger, label: 'Not added' },
};

const PhotoImportRow = ({ photo: { fileName }, state }: Omit<PhotoImport, 'assetId'>): ReactNode => {
    const { Icon, color, label } = STATUS_ICONS[state.status];
    useAnnouncement(state.status === 'failed' ? `${fileName}: ${ERROR_MESSAGES[state.errorCode]}` : null);
    return (
        <View style={styles.row}>
            <View accessible role="img" aria-label={label}>
                <Icon size={sizes.icon} color={color} />
            </View>
            <View style={styles.text}>
                <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
                    {fileName}
                </AppText>
                {state.status === 'importing' && <ProgressBar label={`Adding ${fileName}`} fraction={state.fraction} />}
                {state.status === 'failed' && (
                    <AppText variant="caption" color="danger" role="alert">
                        {ERROR_MESSAGES[state.errorCode]}
                    </AppText>
                )}
            </View>
        </View>
    );
};

export default PhotoImportRow;

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    text: { flex: 1, gap: spacing.xs },
});
