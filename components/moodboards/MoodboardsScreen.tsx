import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import Palette from 'lucide-react-native/icons/palette';

import MessageView from '@/components/primitives/MessageView';
import PageHeading from '@/components/shell/PageHeading';
import RecordList from '@/components/shell/RecordList';
import { useMoodboardsQuery } from '@/hooks/queries/useMoodboardsQuery';

import MoodboardTile from './MoodboardTile';

const MIN_TILE_WIDTH = 340;

const MoodboardsScreen = (): ReactNode => {
    const result = useMoodboardsQuery();
    const emptyText = 'Boards made on the web appear here, ready to present.';

    return (
        <RecordList
            result={result}
            minColumnWidth={MIN_TILE_WIDTH}
            skeletonStyle={styles.skeleton}
            renderItem={(moodboard) => <MoodboardTile moodboard={moodboard} />}
            empty={<MessageView icon={Palette} title="No moodboards yet" text={emptyText} />}
            header={<PageHeading title="Moodboards" />}
        />
    );
};

export default MoodboardsScreen;

const styles = StyleSheet.create({ skeleton: { aspectRatio: 1.4 } });
