import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import GenerateButton from '@/components/jobs/GenerateButton';
import AppText from '@/components/primitives/AppText';
import ValueSlider from '@/components/primitives/ValueSlider';
import { CREDIT_COSTS } from '@/domain/jobs/costs';
import {
    MAX_VIDEO_RENDER_COUNT,
    MAX_VIDEO_SECONDS,
    MIN_VIDEO_RENDER_COUNT,
    MIN_VIDEO_SECONDS,
} from '@/domain/jobs/limits';
import type { Version } from '@/domain/records/version';
import { colors, radii, spacing } from '@/theme/tokens';

import SequenceRow from './SequenceRow';

const DEFAULT_DURATION_SECONDS = 10;

type VideoRequestPanelProps = {
    sequence: Version[];
    onChangeSequence: (sequence: Version[]) => void;
    isBusy: boolean;
    onGenerate: (durationSeconds: number) => void;
};

const VideoRequestPanel = ({ sequence, onChangeSequence, isBusy, onGenerate }: VideoRequestPanelProps): ReactNode => {
    const [durationSeconds, setDurationSeconds] = useState(DEFAULT_DURATION_SECONDS);
    const isLongEnough = sequence.length >= MIN_VIDEO_RENDER_COUNT;

    const moveVersion = (index: number, offset: number): void => {
        const reordered = [...sequence];
        reordered.splice(index + offset, 0, ...reordered.splice(index, 1));
        onChangeSequence(reordered);
    };

    return (
        <View style={styles.panel}>
            <AppText variant="label" color="textSecondary">
                Playing order · {sequence.length} of {MAX_VIDEO_RENDER_COUNT}
            </AppText>
            <ScrollView contentContainerStyle={styles.sequence}>
                {sequence.map((version, index) => (
                    <SequenceRow
                        key={version.id}
                        version={version}
                        isFirst={index === 0}
                        isLast={index === sequence.length - 1}
                        onMove={(offset) => moveVersion(index, offset)}
                        onRemove={() => onChangeSequence(sequence.filter(({ id }) => id !== version.id))}
                    />
                ))}
                {!isLongEnough && (
                    <AppText color="textSecondary">
                        Choose {MIN_VIDEO_RENDER_COUNT} to {MAX_VIDEO_RENDER_COUNT} renders, in the order they should
                        play.
                    </AppText>
                )}
            </ScrollView>
            <View>
                <View style={styles.length}>
                    <AppText variant="label" color="textSecondary">
                        Length
                    </AppText>
                    <AppText variant="bodyStrong" isTabular>
                        {durationSeconds} seconds
                    </AppText>
                </View>
                <ValueSlider
                    label="Length in seconds"
                    value={durationSeconds}
                    min={MIN_VIDEO_SECONDS}
                    max={MAX_VIDEO_SECONDS}
                    onChange={setDurationSeconds}
                />
            </View>
            <GenerateButton
                creditsCost={CREDIT_COSTS.video}
                isBusy={isBusy}
                isDisabled={!isLongEnough}
                onPress={() => onGenerate(durationSeconds)}
            />
        </View>
    );
};

export default VideoRequestPanel;

const styles = StyleSheet.create({
    panel: { flex: 1, gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.card },
    sequence: { gap: spacing.sm },
    length: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
