import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRouter } from 'expo-router';
import Play from 'lucide-react-native/icons/play';

import StoredImageView from '@/components/media/StoredImageView';
import PressableSurface from '@/components/primitives/PressableSurface';
import StatusBadge from '@/components/primitives/StatusBadge';
import type { Asset } from '@/domain/records/asset';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { formatDay } from '@/util/dates';
import { joinDetails } from '@/util/text';

export const VIDEO_ASPECT_RATIO = 16 / 9;

const VideoTile = ({ video, label }: { video: Asset; label: string }): ReactNode => {
    const router = useRouter();
    const details = joinDetails(`${video.durationSeconds} s`, formatDay(video.createdAt));
    return (
        <PressableSurface
            label={label}
            accessibilityHint={details}
            onPress={() => router.push(`/videos/${video.id}`)}
            style={styles.tile}
        >
            <StoredImageView image={video} style={StyleSheet.absoluteFill} />
            <View style={styles.playIcon}>
                <Play size={sizes.iconLarge} color={colors.text} fill={colors.text} />
            </View>
            <StatusBadge label={details} tone="overlay" style={styles.details} />
        </PressableSurface>
    );
};

export default VideoTile;

const styles = StyleSheet.create({
    tile: {
        aspectRatio: VIDEO_ASPECT_RATIO,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.card,
        overflow: 'hidden',
    },
    playIcon: { padding: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.scrim },
    details: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
});
