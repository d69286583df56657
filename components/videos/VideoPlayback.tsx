import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useEvent } from 'expo';
import { useNavigation } from 'expo-router';
import { useVideoPlayer, VideoView } from 'expo-video';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import { useScreenInsets } from '@/context/screenInsets';

const VideoPlayback = ({ uri, onRetry }: { uri: string; onRetry: () => void }): ReactNode => {
    const navigation = useNavigation();
    const { bottom } = useScreenInsets();
    const player = useVideoPlayer(uri, (newPlayer) => {
        newPlayer.loop = true;
    });
    const { status } = useEvent(player, 'statusChange', { status: player.status });

    useEffect(() => {
        player.play();
        // A released player can keep playing, and throws when called, so it is paused before the screen unmounts.
        return navigation.addListener('beforeRemove', () => player.pause());
    }, [navigation, player]);

    if (status === 'error') {
        return (
            <MessageView
                icon={CircleAlert}
                title="This video didn't play"
                text="Check your connection and try again."
                action={<ActionButton label="Retry" variant="secondary" onPress={onRetry} />}
            />
        );
    }
    return (
        <VideoView
            player={player}
            contentFit="contain"
            fullscreenOptions={{ enable: true }}
            style={[styles.video, { marginBottom: bottom }]}
        />
    );
};

export default VideoPlayback;

const styles = StyleSheet.create({ video: { flex: 1, width: '100%', minHeight: 0 } });
