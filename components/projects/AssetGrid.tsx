import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRouter } from 'expo-router';

import StoredImageView from '@/components/media/StoredImageView';
import PressableSurface from '@/components/primitives/PressableSurface';
import StatusBadge from '@/components/primitives/StatusBadge';
import RecordList from '@/components/shell/RecordList';
import type { Project } from '@/domain/records/project';
import { useAssetsQuery } from '@/hooks/queries/useAssetsQuery';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { radii, spacing } from '@/theme/tokens';
import { formatDay } from '@/util/dates';

import { IMAGE_KIND_NAMES, type ImageKind } from './imageKinds';

const NARROW_TILE_MIN_WIDTH = 150;
const WIDE_TILE_MIN_WIDTH = 240;

type AssetGridProps = { project: Project; kind: ImageKind; empty: ReactNode };

const AssetGrid = ({ project, kind, empty }: AssetGridProps): ReactNode => {
    const router = useRouter();
    const { isWide } = useWindowLayout();
    return (
        <RecordList
            result={useAssetsQuery(project.id, kind)}
            minColumnWidth={isWide ? WIDE_TILE_MIN_WIDTH : NARROW_TILE_MIN_WIDTH}
            skeletonStyle={styles.tile}
            empty={empty}
            renderItem={(asset, index) => (
                <PressableSurface
                    label={`${IMAGE_KIND_NAMES[kind]} ${index + 1}`}
                    accessibilityHint={formatDay(asset.createdAt)}
                    onPress={() => router.push(`/projects/${project.id}/viewer?kind=${kind}&assetId=${asset.id}`)}
                    style={styles.tile}
                >
                    <StoredImageView image={asset} style={StyleSheet.absoluteFill} />
                    <StatusBadge label={formatDay(asset.createdAt)} tone="overlay" style={styles.date} />
                </PressableSurface>
            )}
        />
    );
};

export default AssetGrid;

const styles = StyleSheet.create({
    tile: { aspectRatio: 4 / 3, borderRadius: radii.card, overflow: 'hidden' },
    date: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
