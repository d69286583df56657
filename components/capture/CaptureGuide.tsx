import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { noop } from 'es-toolkit';
import { useRouter } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Footprints from 'lucide-react-native/icons/footprints';
import ScanIcon from 'lucide-react-native/icons/scan';
import Sun from 'lucide-react-native/icons/sun';

import ActionButton from '@/components/primitives/ActionButton';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import IconTile from '@/components/primitives/IconTile';
import ListRow from '@/components/primitives/ListRow';
import MessageView from '@/components/primitives/MessageView';
import RowGroup from '@/components/primitives/RowGroup';
import ScrollPage from '@/components/shell/ScrollPage';
import { useScreenInsets } from '@/context/screenInsets';
import { getErrorCode, getErrorMessage } from '@/domain/errors/DomainError';
import { getScanDestination, type PendingScan } from '@/domain/pendingScans/pendingScan';
import type { Project } from '@/domain/records/project';
import { useCaptureScans } from '@/hooks/mutations/useCaptureScans';
import type { RoomScanner } from '@/services/types';
import { sizes, spacing } from '@/theme/tokens';
import { showSuccessToast } from '@/util/toasts';

import CaptureIllustration from './CaptureIllustration';

const TIPS = [
    { icon: Sun, label: 'Lights on, doors closed', description: 'Mirrors and glass are hard to measure.' },
    { icon: Footprints, label: 'Walk slowly along each wall', description: 'Take in the floor and the ceiling line.' },
    { icon: DoorOpen, label: 'Add rooms as you go', description: 'Keep the camera up between them.' },
    { icon: CloudOff, label: 'No signal needed', description: 'The scan stays here until it is uploaded.' },
];

const CaptureGuide = ({ project, roomScanner }: { project: Project; roomScanner: RoomScanner }): ReactNode => {
    const router = useRouter();
    const capture = useCaptureScans(roomScanner);
    const insets = useScreenInsets();
    const isCameraDenied = getErrorCode(capture.error) === 'camera_denied';

    const openReview = (drafts: PendingScan[]): void => {
        const [firstDraft, ...otherDrafts] = drafts;
        if (firstDraft === undefined) return;
        // The Scans tab goes under Review, so that leaving Review in any way shows where the scan is.
        router.dismissTo(`/projects/${project.id}?tab=scans`);
        if (otherDrafts.length === 0) router.push(`/pending-scans/${firstDraft.id}`);
        else showSuccessToast("The rooms couldn't be joined, so each is kept as its own scan");
    };
    // If the project is deleted during the capture, this component unmounts and `mutate` callbacks would not run.
    const startCapture = (): Promise<void> => capture.mutateAsync(getScanDestination(project)).then(openReview, noop);

    return (
        <>
            <ScrollPage>
                {isCameraDenied ? (
                    <MessageView
                        icon={CameraOff}
                        title="Camera access is off"
                        text={getErrorMessage(capture.error)}
                        action={
                            <ActionButton
                                label="Open Settings"
                                variant="secondary"
                                onPress={roomScanner.openSettings}
                            />
                        }
                    />
                ) : (
                    <View style={styles.guide}>
                        <CaptureIllustration />
                        <RowGroup>
                            {TIPS.map(({ icon, ...tip }) => (
                                <ListRow key={tip.label} {...tip} leading={<IconTile icon={icon} />} />
                            ))}
                        </RowGroup>
                    </View>
                )}
            </ScrollPage>
            <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
                {!isCameraDenied && <ErrorNotice error={capture.error} />}
                <ActionButton
                    label={capture.isError ? 'Try again' : 'Start scanning'}
                    icon={ScanIcon}
                    isLarge
                    isBusy={capture.isPending}
                    onPress={startCapture}
                />
            </View>
        </>
    );
};

export default CaptureGuide;

const styles = StyleSheet.create({
    guide: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
    footer: { width: '100%', maxWidth: sizes.formWidth, alignSelf: 'center', gap: spacing.md, padding: spacing.lg },
});
