import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import OptionPicker from '@/components/primitives/OptionPicker';
import PanelSection from '@/components/primitives/PanelSection';
import PressableSurface from '@/components/primitives/PressableSurface';
import ScanPlanThumbnail from '@/components/scans/ScanPlanThumbnail';
import QueryStateView from '@/components/shell/QueryStateView';
import type { Scan } from '@/domain/records/scan';
import { getStories, getStoryName } from '@/domain/scans/measureScan';
import { suggestPlacement, type PlacedSofa } from '@/domain/sofas/fit/placeSofa';
import { useScansQuery } from '@/hooks/queries/useScansQuery';
import { colors, radii, spacing } from '@/theme/tokens';

import type { DesignEditor } from './useDesignEditor';

const THUMBNAIL_SIZE = { width: 128, height: 80 };

type ScanPickerProps = { editor: DesignEditor; projectId: string; placedSofa: PlacedSofa | null | undefined };

const ScanPicker = ({ editor: { design, editDesign }, projectId, placedSofa }: ScanPickerProps): ReactNode => {
    const result = useScansQuery(projectId);
    const placeInScan = (scan: Scan, story?: number): void =>
        editDesign({ placement: suggestPlacement(design, scan, story) });
    const stories = placedSofa ? getStories(placedSofa.scan.roomData) : [];

    const renderScan = (scan: Scan): ReactNode => {
        const isSelected = scan.id === placedSofa?.scan.id;
        return (
            <PressableSurface
                key={scan.id}
                label={scan.name}
                role="radio"
                aria-checked={isSelected}
                onPress={() => isSelected || placeInScan(scan)}
                style={[styles.option, isSelected && styles.selected]}
            >
                <ScanPlanThumbnail roomData={scan.roomData} size={THUMBNAIL_SIZE} />
                <AppText variant="label" numberOfLines={1} style={styles.name}>
                    {scan.name}
                </AppText>
            </PressableSurface>
        );
    };
    const renderScans = (scans: Scan[]): ReactNode =>
        scans.length === 0 ? (
            <AppText color="textSecondary">
                This project has no scans yet. Scan the room with an iPhone or iPad that has LiDAR, and it appears here.
            </AppText>
        ) : (
            <ScrollView horizontal role="radiogroup" aria-label="Scan" contentContainerStyle={styles.options}>
                {scans.map(renderScan)}
                {result.hasMore && <ActionButton label="More" variant="secondary" onPress={result.loadMore} />}
            </ScrollView>
        );

    return (
        <PanelSection title="Scan">
            <QueryStateView result={result}>{renderScans}</QueryStateView>
            {placedSofa && stories.length > 1 && (
                <OptionPicker
                    label="Floor"
                    options={stories.map((story) => ({ value: story, label: getStoryName(story) }))}
                    value={placedSofa.placement.story}
                    onChange={(story) => story === placedSofa.placement.story || placeInScan(placedSofa.scan, story)}
                />
            )}
        </PanelSection>
    );
};

export default ScanPicker;

const styles = StyleSheet.create({
    options: { gap: spacing.sm },
    option: {
        padding: spacing.xs,
        borderWidth: 2,
        borderColor: colors.card,
        borderRadius: radii.card,
        backgroundColor: colors.input,
    },
    selected: { borderColor: colors.link },
    name: { width: THUMBNAIL_SIZE.width, padding: spacing.xs, paddingTop: spacing.sm },
});
