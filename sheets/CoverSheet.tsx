import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import ImageOption from '@/components/media/ImageOption';
import ActionButton from '@/components/primitives/ActionButton';
import AppText from '@/components/primitives/AppText';
import OptionPicker from '@/components/primitives/OptionPicker';
import { IMAGE_KIND_NAMES, type ImageKind } from '@/components/projects/imageKinds';
import QueryStateView from '@/components/shell/QueryStateView';
import type { CloseSheet } from '@/context/sheets';
import type { Project } from '@/domain/records/project';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useAssetsQuery } from '@/hooks/queries/useAssetsQuery';

import SheetLayout from './SheetLayout';

const KIND_OPTIONS = [
    { value: 'render', label: 'Renders' },
    { value: 'photo', label: 'Photos' },
] as const;

const CoverSheet = ({ project, onClose }: { project: Project; onClose: CloseSheet }): ReactNode => {
    const [kind, setKind] = useState<ImageKind>(project.latestVersionNumber > 0 ? 'render' : 'photo');
    const result = useAssetsQuery(project.id, kind);
    const setCover = useOperationMutation('setProjectCover');
    const chooseCover = (assetId: string | null): void =>
        setCover.mutate({ projectId: project.id, assetId }, { onSuccess: () => onClose() });

    return (
        <SheetLayout title="Choose cover" text="It shows in the project list and opens the client PDF.">
            <OptionPicker label="Image type" options={KIND_OPTIONS} value={kind} onChange={setKind} />
            <QueryStateView result={result}>
                {(assets) => (
                    <View role="radiogroup" aria-label="Cover" style={styles.grid}>
                        {assets.length === 0 && <AppText color="textSecondary">This project has none yet.</AppText>}
                        {assets.map((asset, index) => (
                            <ImageOption
                                key={asset.id}
                                image={asset}
                                label={`${IMAGE_KIND_NAMES[kind]} ${index + 1}`}
                                isSelected={asset.storageKey === project.cover?.storageKey}
                                isDisabled={setCover.isPending}
                                onPress={() => chooseCover(asset.id)}
                                style={styles.option}
                            />
                        ))}
                    </View>
                )}
            </QueryStateView>
            {result.hasMore && <ActionButton label="Show more" variant="link" onPress={result.loadMore} />}
            {project.coverAssetId !== null && (
                <ActionButton label="Follow the latest version" variant="link" onPress={() => chooseCover(null)} />
            )}
            <ActionButton label="Close" variant="secondary" isLarge onPress={onClose} />
        </SheetLayout>
    );
};

export default CoverSheet;

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' }, option: { width: '33.33%' } });
