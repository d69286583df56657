import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ActionButton from '@/components/primitives/ActionButton';
import { getPendingScanState, type PendingScan } from '@/domain/pendingScans/pendingScan';
import { useUploadPendingScan } from '@/hooks/mutations/useUploadPendingScan';
import { spacing } from '@/theme/tokens';

import PendingScanStatus from './PendingScanStatus';
import ReviewFooter from './ReviewFooter';
import { usePendingScanPrompts } from './usePendingScanPrompts';

const PendingScanFooter = ({ scan }: { scan: PendingScan }): ReactNode => {
    const upload = useUploadPendingScan();
    const { promptMove } = usePendingScanPrompts(scan);
    const state = getPendingScanState(scan);
    if (state === 'draft' && scan.destination) return <ReviewFooter scan={scan} destination={scan.destination} />;

    return (
        <>
            <PendingScanStatus scan={scan} />
            {state !== 'uploading' && (
                <View style={styles.buttons}>
                    {scan.destination !== null && (
                        <ActionButton
                            label="Retry"
                            variant={state === 'needsProject' ? 'secondary' : 'primary'}
                            onPress={() => upload.mutate(scan.id)}
                            style={styles.button}
                        />
                    )}
                    {state === 'needsProject' && (
                        <ActionButton label="Move" onPress={promptMove} style={styles.button} />
                    )}
                </View>
            )}
        </>
    );
};

export default PendingScanFooter;

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: spacing.sm }, button: { flex: 1 } });
