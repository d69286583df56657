import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRouter } from 'expo-router';
import Palette from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';

import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import PageHeading from '@/components/shell/PageHeading';
import RecordList from '@/components/shell/RecordList';
import { useOpenSheet } from '@/context/sheets';
import { useMoodboardsQuery } from '@/hooks/queries/useMoodboardsQuery';
import { usePermission } from '@/hooks/usePermission';
import MoodboardFormSheet from '@/sheets/MoodboardFormSheet';

import MoodboardTile from './MoodboardTile';

const MIN_TILE_WIDTH = 370;

const MoodboardsScreen = (): ReactNode => {
    const result = useMoodboardsQuery();
    const canCreate = usePermission('editMoodboards');
    const router = useRouter();
    const openSheet = useOpenSheet();

    const createMoodboard = async (): Promise<void> => {
        const moodboardId = await openSheet<string>((close) => <MoodboardFormSheet onClose={close} />);
        if (moodboardId !== undefined) router.push(`/moodboards/${moodboardId}/edit`);
    };
    const createButton = canCreate && <ActionButton label="New moodboard" icon={Plus} onPress={createMoodboard} />;
    const emptyText = canCreate
        ? 'Gather images, materials, colors and products, and present them anywhere.'
        : 'Boards made on the web appear here, ready to present.';

    return (
        <RecordList
            result={result}
            minColumnWidth={MIN_TILE_WIDTH}
            skeletonStyle={styles.skeleton}
            renderItem={(moodboard) => <MoodboardTile moodboard={moodboard} />}
            empty={<MessageView icon={Palette} title="No moodboards yet" text={emptyText} action={createButton} />}
            header={<PageHeading title="Moodboards">{result.data?.length !== 0 && createButton}</PageHeading>}
        />
    );
};

export default MoodboardsScreen;

const styles = StyleSheet.create({ skeleton: { aspectRatio: 1.4 } });
