import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';
import PenTool from 'lucide-react-native/icons/pen-tool';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import ActionButton from '@/components/primitives/ActionButton';
import type { Version } from '@/domain/records/version';
import { useRestoreVersion } from '@/hooks/mutations/useRestoreVersion';
import { usePermission } from '@/hooks/usePermission';
import { spacing } from '@/theme/tokens';
import { showSuccessToast } from '@/util/toasts';

const BUTTON_MIN_WIDTH = 240;

const VersionActions = ({ version, canRestore }: { version: Version; canRestore: boolean }): ReactNode => {
    const router = useRouter();
    const restoreVersion = useRestoreVersion(version);
    if (!usePermission('editContent')) return null;

    const showRestoredVersion = ({ id, number }: Pick<Version, 'id' | 'number'>): void => {
        showSuccessToast(`Restored as version ${number}`);
        router.setParams({ versionId: id });
    };
    return (
        <View style={styles.actions}>
            <ActionButton
                label="Continue in Studio"
                icon={PenTool}
                isLarge
                onPress={() => router.push(`/studio/${version.assetId}`)}
                style={styles.button}
            />
            {canRestore && (
                <ActionButton
                    label="Restore as new version"
                    icon={RotateCcw}
                    variant="secondary"
                    isLarge
                    isBusy={restoreVersion.isPending}
                    onPress={() => restoreVersion.mutate(undefined, { onSuccess: showRestoredVersion })}
                    style={styles.button}
                />
            )}
        </View>
    );
};

export default VersionActions;

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, flexBasis: BUTTON_MIN_WIDTH },
});
