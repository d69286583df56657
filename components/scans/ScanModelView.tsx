import { lazy, Suspense, useEffect, useMemo, useState, type ReactNode } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';

import Box from 'lucide-react-native/icons/box';
import Sofa from 'lucide-react-native/icons/sofa';
import Sparkles from 'lucide-react-native/icons/sparkles';

import ActionButton from '@/components/primitives/ActionButton';
import IconButton from '@/components/primitives/IconButton';
import MessageView from '@/components/primitives/MessageView';
import type { StoryPlan } from '@/domain/scans/plan/storyPlan';
import { colors, spacing } from '@/theme/tokens';

import type { RoomModelCanvasProps } from './dom/RoomModelCanvas';

const LoadFailure = ({ onStatusChange }: RoomModelCanvasProps): ReactNode => {
    useEffect(() => void onStatusChange('failed'), [onStatusChange]);
    return null;
};

// Loaded on first use, which keeps three.js out of the web version's start-up bundle.
const RoomModelCanvas = lazy(() => import('./dom/RoomModelCanvas').catch(() => ({ default: LoadFailure })));

export type StudioAction = { isBusy: boolean; onSnapshot: (jpegDataUri: string) => void };

type ScanModelViewProps = {
    plan: StoryPlan;
    selectedWallId: string | null;
    onSelectWall: (wallId: string | null) => void;
    studioAction?: StudioAction;
};

const ScanModelView = ({ plan, selectedWallId, onSelectWall, studioAction }: ScanModelViewProps): ReactNode => {
    const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
    const [hasFurniture, setHasFurniture] = useState(true);
    const [isSnapshotRequested, setIsSnapshotRequested] = useState(false);
    const encodedPlan = useMemo(() => encodeURIComponent(JSON.stringify(plan)), [plan]);

    if (status === 'failed') {
        return <MessageView icon={Box} title="3D isn't available" text="The plan and all measurements still work." />;
    }
    return (
        <View style={styles.view}>
            <Suspense>
                <RoomModelCanvas
                    selectedWallId={selectedWallId}
                    hasFurniture={hasFurniture}
                    encodedPlan={encodedPlan}
                    isSnapshotRequested={isSnapshotRequested}
                    onSnapshot={async (jpegDataUri) => {
                        setIsSnapshotRequested(false);
                        studioAction?.onSnapshot(jpegDataUri);
                    }}
                    onSelectWall={async (wallId) => onSelectWall(wallId)}
                    onStatusChange={async (newStatus) => setStatus(newStatus)}
                    dom={{
                        // On Android, react-native-webview injects the props only after the page has tried to read them.
                        useExpoDOMWebView: Platform.OS === 'android',
                        scrollEnabled: false,
                        bounces: false,
                        style: styles.webView,
                        onError: () => setStatus('failed'),
                    }}
                />
            </Suspense>
            {status === 'loading' && (
                <ActivityIndicator aria-label="Loading 3D model" color={colors.text} style={StyleSheet.absoluteFill} />
            )}
            {status === 'ready' && plan.objects.length > 0 && (
                <View style={styles.furnitureButton}>
                    <IconButton
                        label={hasFurniture ? 'Hide furniture' : 'Show furniture'}
                        icon={Sofa}
                        isSelected={hasFurniture}
                        onPress={() => setHasFurniture(!hasFurniture)}
                    />
                </View>
            )}
            {status === 'ready' && studioAction && (
                <ActionButton
                    label="Open this view in the Studio"
                    icon={Sparkles}
                    isBusy={isSnapshotRequested || studioAction.isBusy}
                    onPress={() => setIsSnapshotRequested(true)}
                    style={styles.studioButton}
                />
            )}
        </View>
    );
};

export default ScanModelView;

const styles = StyleSheet.create({
    view: { flex: 1 },
    webView: { flex: 1, backgroundColor: colors.page },
    furnitureButton: { position: 'absolute', left: spacing.lg, bottom: spacing.lg },
    studioButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
