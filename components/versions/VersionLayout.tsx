import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import ComparisonSlider from '@/components/media/ComparisonSlider';
import RequestSummary from '@/components/studio/RequestSummary';
import { useScreenInsets } from '@/context/screenInsets';
import { getComparison } from '@/domain/projects/versions';
import type { Version } from '@/domain/records/version';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme/tokens';

import ComparisonPicker from './ComparisonPicker';
import VersionActions from './VersionActions';
import VersionDetails from './VersionDetails';

const SIDE_PANEL_WIDTH = 340;
const MAX_SLIDER_HEIGHT_FRACTION = 0.55;

type VersionLayoutProps = {
    version: Version;
    otherVersion: Version | null;
    canRestore: boolean;
    onCompare: (otherVersion: Version | null) => void;
};

const VersionLayout = ({ version, otherVersion, canRestore, onCompare }: VersionLayoutProps): ReactNode => {
    const { width, height, isLandscape, margin } = useWindowLayout();
    const paddingBottom = useScreenInsets().bottom + spacing.lg;

    const slider = <ComparisonSlider {...getComparison(version, otherVersion)} />;
    const panel = (
        <View style={[styles.panel, { paddingHorizontal: margin, paddingBottom }]}>
            <VersionDetails version={version} />
            <ComparisonPicker version={version} otherVersion={otherVersion} onChange={onCompare} />
            <VersionActions version={version} canRestore={canRestore} />
            <RequestSummary jobId={version.jobId} />
        </View>
    );

    if (isLandscape) {
        return (
            <View style={styles.row}>
                <View style={[styles.canvas, { paddingBottom }]}>{slider}</View>
                <ScrollView style={styles.sidePanel}>{panel}</ScrollView>
            </View>
        );
    }

    const fullWidthHeight = ((width - 2 * spacing.sm) * version.image.height) / version.image.width;
    return (
        <ScrollView>
            <View
                style={[styles.topCanvas, { height: Math.min(fullWidthHeight, height * MAX_SLIDER_HEIGHT_FRACTION) }]}
            >
                {slider}
            </View>
            {panel}
        </ScrollView>
    );
};

export default VersionLayout;

const styles = StyleSheet.create({
    row: { flex: 1, flexDirection: 'row' },
    canvas: { flex: 1, paddingLeft: spacing.md },
    topCanvas: { margin: spacing.sm },
    sidePanel: { width: SIDE_PANEL_WIDTH, flexGrow: 0 },
    panel: { gap: spacing.lg, paddingTop: spacing.sm },
});
