import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { xor } from 'es-toolkit';

import StoredImageView from '@/components/media/StoredImageView';
import SelectableTile from '@/components/moodboards/editor/SelectableTile';
import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import { IMAGE_KIND_NAMES, type ImageKind } from '@/components/projects/imageKinds';
import ProjectChooser from '@/components/projects/ProjectChooser';
import QueryStateView from '@/components/shell/QueryStateView';
import type { CloseSheet } from '@/context/sheets';
import { useAssetsQuery } from '@/hooks/queries/useAssetsQuery';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { spacing } from '@/theme/tokens';
import { formatCount } from '@/util/text';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

type ImageChoiceGridProps = {
    projectId: string;
    kind: ImageKind;
    selectedIds: string[];
    onToggle: (assetId: string) => void;
};

const ImageChoiceGrid = ({ projectId, kind, selectedIds, onToggle }: ImageChoiceGridProps): ReactNode => {
    const result = useAssetsQuery(projectId, kind);
    return (
        <View style={styles.section}>
            <AppText variant="label" role="heading">{`${IMAGE_KIND_NAMES[kind]}s`}</AppText>
            {result.data?.length === 0 && <AppText color="textSecondary">None in this project yet.</AppText>}
            <QueryStateView result={result}>
                {(assets) => (
                    <View style={styles.grid}>
                        {assets.map((asset, index) => (
                            <SelectableTile
                                key={asset.id}
                                label={`${IMAGE_KIND_NAMES[kind]} ${index + 1}`}
                                selectionIndex={selectedIds.indexOf(asset.id)}
                                onPress={() => onToggle(asset.id)}
                                style={styles.cell}
                            >
                                <StoredImageView image={asset} style={styles.image} />
                            </SelectableTile>
                        ))}
                    </View>
                )}
            </QueryStateView>
            {result.hasMore && <ActionButton label={`Show more ${kind}s`} variant="link" onPress={result.loadMore} />}
        </View>
    );
};

type ProjectImagesSheetProps = {
    initialProjectId: string | null;
    /** Receives the ids of the chosen assets, in the order they were chosen. */
    onClose: CloseSheet<string[]>;
};

const ProjectImagesSheet = ({ initialProjectId, onClose }: ProjectImagesSheetProps): ReactNode => {
    const [projectId, setProjectId] = useState(initialProjectId);
    const [selectedIds, setSelectedIds] = useState<string[]>([]);
    const project = useProjectQuery(projectId).data;
    const gridProps = { selectedIds, onToggle: (assetId: string) => setSelectedIds(xor(selectedIds, [assetId])) };

    return (
        <SheetLayout title="Add from a project">
            {projectId === null ? (
                <ProjectChooser onChoose={({ id }) => setProjectId(id)} />
            ) : (
                <>
                    <View style={styles.project}>
                        <AppText variant="headline" numberOfLines={1} style={styles.projectName}>
                            {project?.name}
                        </AppText>
                        <ActionButton label="Change project" variant="link" onPress={() => setProjectId(null)} />
                    </View>
                    <ImageChoiceGrid projectId={projectId} kind="render" {...gridProps} />
                    <ImageChoiceGrid projectId={projectId} kind="photo" {...gridProps} />
                </>
            )}
            <SheetActions
                confirmLabel={selectedIds.length === 0 ? 'Add' : `Add ${formatCount(selectedIds.length, 'image')}`}
                isDisabled={selectedIds.length === 0}
                onConfirm={() => onClose(selectedIds)}
                onCancel={onClose}
            />
        </SheetLayout>
    );
};

export default ProjectImagesSheet;

const styles = StyleSheet.create({
    project: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    projectName: { flex: 1 },
    section: { gap: spacing.sm },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { width: '33.33%' },
    image: { aspectRatio: 4 / 3 },
});
