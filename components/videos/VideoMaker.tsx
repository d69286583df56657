import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';
import Clapperboard from 'lucide-react-native/icons/clapperboard';

import { useGeneration } from '@/components/jobs/useGeneration';
import ImageOption from '@/components/media/ImageOption';
import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import RecordList from '@/components/shell/RecordList';
import { ListPaneContext } from '@/context/listPane';
import { useScreenInsets } from '@/context/screenInsets';
import { CREDIT_COSTS } from '@/domain/jobs/costs';
import { getRequiredUseTypes } from '@/domain/jobs/disclosures';
import { MAX_VIDEO_RENDER_COUNT, MIN_VIDEO_RENDER_COUNT } from '@/domain/jobs/limits';
import type { Version } from '@/domain/records/version';
import { useCreateVideoJob } from '@/hooks/mutations/useCreateVideoJob';
import { useVersionsQuery } from '@/hooks/queries/useVersionsQuery';
import { useGoBack } from '@/hooks/useGoBack';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme/tokens';
import { joinDetails } from '@/util/text';

import VideoRequestPanel from './VideoRequestPanel';

const SIDE_PANEL_WIDTH = 360;
const MIN_TILE_WIDTH = 300;

const VideoMaker = ({ projectId }: { projectId: string }): ReactNode => {
    const router = useRouter();
    const versions = useVersionsQuery(projectId);
    const [sequence, setSequence] = useState<Version[]>([]);
    const createVideoJob = useCreateVideoJob();
    const generation = useGeneration(
        { creditsCost: CREDIT_COSTS.video, useTypes: getRequiredUseTypes('video', sequence) },
        createVideoJob.mutateAsync,
    );
    const goBack = useGoBack(`/projects/${projectId}?tab=videos`);
    const { isLandscape, width } = useWindowLayout();
    const { bottom } = useScreenInsets();

    if (versions.data !== undefined && versions.data.length < MIN_VIDEO_RENDER_COUNT) {
        const openPhotos = (): void => router.dismissTo(`/projects/${projectId}?tab=images`);
        return (
            <MessageView
                icon={Clapperboard}
                title="More renders needed"
                text={`A video joins at least ${MIN_VIDEO_RENDER_COUNT} renders. Open a photo in the Studio to make one.`}
                action={<ActionButton label="Go to photos" onPress={openPhotos} />}
            />
        );
    }

    const generateVideo = (durationSeconds: number): void => {
        const assetIds = sequence.map(({ assetId }) => assetId);
        generation.mutate({ projectId, assetIds, durationSeconds }, { onSuccess: (job) => job && goBack() });
    };

    const renderOption = (version: Version): ReactNode => {
        const sequenceIndex = sequence.findIndex(({ id }) => id === version.id);
        const isSelected = sequenceIndex !== -1;
        const otherVersions = sequence.filter(({ id }) => id !== version.id);
        return (
            <ImageOption
                role="checkbox"
                image={version.image}
                label={`Version ${version.number}`}
                badgeText={joinDetails(`v${version.number}`, version.note)}
                isSelected={isSelected}
                ordinal={isSelected ? sequenceIndex + 1 : undefined}
                isDisabled={!isSelected && sequence.length === MAX_VIDEO_RENDER_COUNT}
                onPress={() => setSequence(isSelected ? otherVersions : [...sequence, version])}
                style={styles.option}
            />
        );
    };

    return (
        <View style={[styles.maker, isLandscape && styles.sideBySide]}>
            <View style={styles.maker}>
                <ListPaneContext value={{ width: isLandscape ? width - SIDE_PANEL_WIDTH : width }}>
                    <RecordList
                        result={versions}
                        minColumnWidth={MIN_TILE_WIDTH}
                        skeletonStyle={styles.skeleton}
                        renderItem={renderOption}
                        empty={null}
                    />
                </ListPaneContext>
            </View>
            <View style={[isLandscape ? styles.sidePanel : styles.bottomPanel, { marginBottom: bottom }]}>
                <VideoRequestPanel
                    sequence={sequence}
                    onChangeSequence={setSequence}
                    isBusy={generation.isPending}
                    onGenerate={generateVideo}
                />
            </View>
        </View>
    );
};

export default VideoMaker;

const styles = StyleSheet.create({
    maker: { flex: 1 },
    sideBySide: { flexDirection: 'row' },
    option: { width: '100%' },
    skeleton: { aspectRatio: 4 / 3 },
    sidePanel: { width: SIDE_PANEL_WIDTH, paddingVertical: spacing.md, paddingRight: spacing.md },
    bottomPanel: { height: '42%', padding: spacing.md },
});
