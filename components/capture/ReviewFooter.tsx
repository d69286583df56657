import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { noop } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';

import AppText from '@/components/primitives/AppText';
import PressableSurface from '@/components/primitives/PressableSurface';
import { getPendingScanName, type PendingScan, type ScanDestination } from '@/domain/pendingScans/pendingScan';
import { useSavePendingScan } from '@/hooks/mutations/useSavePendingScan';
import { useGoBack } from '@/hooks/useGoBack';
import SheetActions from '@/sheets/SheetActions';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { usePendingScanPrompts } from './usePendingScanPrompts';

const ReviewFooter = ({ scan, destination }: { scan: PendingScan; destination: ScanDestination }): ReactNode => {
    const { promptRename, promptDiscard } = usePendingScanPrompts(scan);
    const save = useSavePendingScan(scan.id);
    const goBack = useGoBack('/pending-scans');
    const name = getPendingScanName(scan);

    // Saving unmounts this footer, and `mutate` callbacks would then not run.
    const saveScan = (): Promise<void> => save.mutateAsync(destination).then(goBack, noop);

    return (
        <>
            <PressableSurface label="Rename" accessibilityHint={name} onPress={promptRename} style={styles.nameField}>
                <AppText color="textSecondary">Name</AppText>
                <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
                    {name}
                </AppText>
                <Pencil size={sizes.icon} color={colors.link} />
            </PressableSurface>
            <SheetActions
                cancelLabel="Discard"
                onCancel={promptDiscard}
                confirmLabel="Save"
                onConfirm={saveScan}
                isBusy={save.isPending}
            />
        </>
    );
};

export default ReviewFooter;

const styles = StyleSheet.create({
    nameField: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.input,
    },
    name: { flex: 1 },
});
